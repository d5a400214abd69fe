export default function OutagesScreen() {
  return null;
}
