export function IncomingLinkHandler() {
  return null;
}
