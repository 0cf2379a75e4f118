export function ProcedureFormScreen() {
  return null;
}
