export default function NextSlotRow() {
  return null;
}
