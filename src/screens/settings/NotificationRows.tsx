export function NotificationRows() {
  return null;
}
