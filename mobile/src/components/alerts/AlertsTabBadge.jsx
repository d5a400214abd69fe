export default function AlertsTabBadge() {
  return null;
}
