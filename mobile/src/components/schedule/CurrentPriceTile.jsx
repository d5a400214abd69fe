export default function CurrentPriceTile() {
  return null;
}
