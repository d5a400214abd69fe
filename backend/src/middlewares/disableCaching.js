/** Keeps tokens and readings out of the HTTP caches of phones and proxies. */
export function disableCaching(_req, res, next) {
  res.setHeader('Cache-Control', 'no-store');
  next();
}
