export function PurchaseRows() {
  return null;
}
