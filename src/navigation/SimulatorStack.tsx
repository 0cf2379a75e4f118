export function SimulatorStack() {
  return null;
}
