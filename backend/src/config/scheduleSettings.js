export function readScheduleSettings(_env) {
  return {};
}
