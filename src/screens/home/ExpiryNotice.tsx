export function ExpiryNotice() {
  return null;
}
