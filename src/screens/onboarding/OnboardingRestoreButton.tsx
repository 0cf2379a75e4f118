export function OnboardingRestoreButton() {
  return null;
}
