export default function UncoveredOutageWarning() {
  return null;
}
