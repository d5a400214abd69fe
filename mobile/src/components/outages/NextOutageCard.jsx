export default function NextOutageCard() {
  return null;
}
