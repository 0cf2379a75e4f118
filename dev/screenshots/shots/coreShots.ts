import { clickControl, type PreviewPage } from '../../../test/browser/preview';
import type { Shot } from '../shot';
import { openEvent, openSettings, openTab, scrollToText } from '../steps';

async function openCompanyForm(app: PreviewPage) {
  await openSettings(app);
  await clickControl(app.page, app.t('company.editTitle'));
}

function openSwitcher({ page, t }: PreviewPage) {
  return clickControl(
    page,
    t('common.companySwitcher.label', { name: '' }).trim(),
  );
}

export const shots: Shot[] = [
  { name: 'onboarding' },
  {
    name: 'onboarding-errors',
    open: async ({ page, t }) => {
      await clickControl(page, t('company.payroll.options.nobody'), 'radio');
      await clickControl(page, t('company.create'));
    },
  },
  {
    name: 'onboarding-more',
    open: async app => {
      await clickControl(
        app.page,
        app.t('company.payroll.options.employees'),
        'radio',
      );
      await clickControl(app.page, app.t('company.more.label'));
      await scrollToText(app, app.t('company.more.label'));
    },
  },
  {
    name: 'onboarding-new-company',
    open: async ({ page, t }) => {
      await clickControl(page, t('company.newCompany.label'), 'switch');
      await clickControl(page, t('company.create'));
    },
  },
  {
    name: 'date-picker',
    open: async ({ page, t }) => {
      await clickControl(page, t('company.more.label'));
      await clickControl(page, t('company.incorporatedOn.label'));
    },
  },
  { name: 'home', scenario: 'sample' },
  { name: 'home-just-installed', scenario: 'just-installed' },
  { name: 'home-new-year', scenario: 'new-year' },
  { name: 'home-long-name', scenario: 'long-name' },
  {
    name: 'home-undo',
    scenario: 'sample',
    open: ({ page, t }) =>
      clickControl(page, t('rules.social_premium.title'), 'checkbox'),
  },
  {
    name: 'home-save-failed',
    scenario: 'sample',
    open: async ({ page, t }) => {
      await page.evaluate(() =>
        window.previewServices.storage.faults.setMode('fail'),
      );
      await clickControl(page, t('rules.social_premium.title'), 'checkbox');
    },
  },
  {
    name: 'home-all-companies',
    scenario: 'five-companies',
    open: async app => {
      await openSwitcher(app);
      await clickControl(
        app.page,
        app.t('common.companySwitcher.all'),
        'radio',
      );
    },
  },
  { name: 'company-switcher', scenario: 'five-companies', open: openSwitcher },
  {
    name: 'consumption-check',
    scenario: 'new-year',
    open: ({ page, t }) =>
      clickControl(page, t('home.consumptionCheck.cardTitle')),
  },
  {
    name: 'backfilled',
    scenario: 'just-installed',
    open: ({ page, t }) => clickControl(page, t('home.backfilled.cardHint')),
  },
  {
    name: 'year-picker',
    scenario: 'sample',
    open: ({ page, t }) =>
      clickControl(page, t('common.yearPicker.label', { name: '' }).trim()),
  },
  {
    name: 'schedule',
    scenario: 'sample',
    open: app => openTab(app, 'Schedule'),
  },
  {
    name: 'schedule-earlier-year',
    scenario: 'new-year',
    open: app => openTab(app, 'Schedule'),
  },
  {
    name: 'schedule-empty',
    scenario: 'just-installed',
    open: async app => {
      await openTab(app, 'Schedule');
      await clickControl(
        app.page,
        app.t('schedule.statuses.done') + ' 0',
        'radio',
      );
    },
  },
  {
    name: 'calendar',
    scenario: 'sample',
    open: app => openTab(app, 'Calendar'),
  },
  {
    name: 'calendar-holiday',
    scenario: 'sample',
    open: async app => {
      await openTab(app, 'Calendar');
      await clickControl(app.page, app.t('common.datePicker.today'));
    },
  },
  {
    name: 'event',
    scenario: 'pro',
    open: app => openEvent(app, 'statutory_reports'),
  },
  {
    name: 'event-checklist',
    scenario: 'pro',
    open: async app => {
      await openEvent(app, 'statutory_reports');
      await scrollToText(app, app.t('detail.checklist.title'));
    },
  },
  {
    name: 'event-locked',
    scenario: 'sample',
    open: async app => {
      await openEvent(app, 'consumption_final');
      await scrollToText(app, app.t('detail.checklist.title'));
    },
  },
  {
    name: 'event-overdue',
    scenario: 'sample',
    open: app => openEvent(app, 'social_premium'),
  },
  {
    name: 'event-window',
    scenario: 'sample',
    today: '2027-06-21',
    open: app => openEvent(app, 'labour_annual_declaration'),
  },
  {
    name: 'event-done',
    scenario: 'sample',
    open: async app => {
      await openEvent(app, 'social_enrolment');
      await clickControl(app.page, app.t('detail.markDone'));
    },
  },
  {
    name: 'company-edit-review',
    scenario: 'sample',
    open: async app => {
      await openCompanyForm(app);
      await clickControl(
        app.page,
        app.t('company.switches.withholdingSpecial.label'),
        'switch',
      );
      await clickControl(app.page, app.t('common.save'));
    },
  },
  {
    name: 'company-edit-discard',
    scenario: 'sample',
    open: async app => {
      await openCompanyForm(app);
      await clickControl(
        app.page,
        app.t('company.consumptionStatus.exempt'),
        'radio',
      );
      await clickControl(app.page, app.t('common.back'));
    },
  },
  { name: 'settings', scenario: 'pro', open: openSettings },
  {
    name: 'settings-about',
    scenario: 'sample',
    open: async app => {
      await openSettings(app);
      await scrollToText(app, app.t('settings.sections.about'));
    },
  },
  { name: 'recovery', scenario: 'damaged' },
  {
    name: 'recovery-partial',
    scenario: 'damaged',
    open: ({ page, t }) => clickControl(page, t('recovery.partial.action')),
  },
];
