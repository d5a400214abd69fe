export default function SecuritySection() {
  return null;
}
