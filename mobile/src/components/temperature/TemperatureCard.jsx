export default function TemperatureCard() {
  return null;
}
