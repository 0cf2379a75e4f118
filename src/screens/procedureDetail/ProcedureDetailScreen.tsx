export function ProcedureDetailScreen() {
  return null;
}
