import { pressControl, typeText } from './renderApp';

/** Adds "Sample KK": taxable, with a March year-end. `answerQuestions` runs before saving. */
export async function createCompanyThroughOnboarding(
  answerQuestions?: () => Promise<void>,
): Promise<void> {
  await typeText('Company name', 'Sample KK');
  await pressControl('Mar', 'radio');
  await pressControl('Taxable', 'radio');
  await answerQuestions?.();
  await pressControl('Create my deadlines');
}

/** From Home. */
export async function openCompanyForm(): Promise<void> {
  await pressControl('Settings');
  await pressControl(/^Company settings/);
}
