export default function NotificationRouter() {
  return null;
}
