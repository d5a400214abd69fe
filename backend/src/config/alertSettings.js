export function readAlertSettings(_env) {
  return {};
}
