export function readOutageSettings(_env) {
  return {};
}
