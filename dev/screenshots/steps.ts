import type { RuleKey } from '../../src/domain/rules/ruleKeys';
import type { TabParamList } from '../../src/navigation/routes';
import { clickControl, type PreviewPage } from '../../test/browser/preview';

export function openTab(
  { page, t }: PreviewPage,
  tab: keyof TabParamList,
): Promise<void> {
  return clickControl(page, t(`common.tabs.${tab}`), 'tab');
}

export function openSettings({ page, t }: PreviewPage): Promise<void> {
  return clickControl(page, t('settings.title'));
}

/** Opens the first row or link on the screen that has the rule's title. */
export function openEvent(
  { page, t }: PreviewPage,
  ruleKey: RuleKey,
): Promise<void> {
  return clickControl(page, t(`rules.${ruleKey}.title`));
}

export function scrollToText(
  { page }: PreviewPage,
  text: string,
): Promise<void> {
  return page
    .getByText(text, { exact: true })
    .filter({ visible: true })
    .last()
    .evaluate(element => element.scrollIntoView({ block: 'start' }));
}
