import helmet from 'helmet';

// The headers that OWASP recommends for a JSON API. helmet's others concern HTML documents and
// would add about 500 bytes to every poll on a mobile connection.
const setHelmetHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
  },
  xFrameOptions: { action: 'deny' },
  crossOriginOpenerPolicy: false,
  crossOriginResourcePolicy: false,
  originAgentCluster: false,
  referrerPolicy: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
});

export function setSecurityHeaders(req, res, next) {
  // Keeps tokens and readings out of the HTTP caches of phones and proxies.
  res.setHeader('Cache-Control', 'no-store');
  setHelmetHeaders(req, res, next);
}
