export default function CommandCostRow() {
  return null;
}
