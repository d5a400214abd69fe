export default function BackupTimeCaption() {
  return null;
}
