import { press, typeText } from './renderApp';

/** Adds "Sample KK": taxable, with a March year-end. `answerQuestions` runs before saving. */
export async function createCompanyThroughOnboarding(
  answerQuestions?: () => Promise<void>,
): Promise<void> {
  await typeText('Company name', 'Sample KK');
  await press('Mar', 'radio');
  await press('Taxable', 'radio');
  await answerQuestions?.();
  await press('Create my deadlines');
}

/** From Home. */
export async function openCompanyForm(): Promise<void> {
  await press('Settings');
  await press(/^Company settings/);
}
