export default function HistoryRow() {
  return null;
}
