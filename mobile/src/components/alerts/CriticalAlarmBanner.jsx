export default function CriticalAlarmBanner() {
  return null;
}
