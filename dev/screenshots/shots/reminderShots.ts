import type { PermissionState } from '../../../src/services/ReminderScheduler';
import { clickControl, type PreviewPage } from '../../../test/browser/preview';
import type { Shot } from '../shot';
import { openEvent, openSettings, scrollToText } from '../steps';

function waitForText({ page }: PreviewPage, text: string) {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}

function setNotificationPermission(
  { page }: PreviewPage,
  permission: PermissionState,
) {
  return page.evaluate(state => {
    window.previewServices.reminders.permissionState = state;
    window.previewServices.lifecycle.enterForeground();
  }, permission);
}

async function openReminderSection(app: PreviewPage) {
  await openEvent(app, 'statutory_reports');
  await scrollToText(app, app.t('detail.checklist.title'));
}

async function pressCalendarSwitch(app: PreviewPage) {
  await openSettings(app);
  await clickControl(app.page, app.t('reminders.calendar.title'), 'switch');
}

export const shots: Shot[] = [
  { name: 'reminder-settings', scenario: 'pro', open: openSettings },
  { name: 'reminder-settings-locked', scenario: 'sample', open: openSettings },
  {
    name: 'reminder-settings-off',
    scenario: 'pro',
    open: async app => {
      await setNotificationPermission(app, 'denied');
      await openSettings(app);
      await waitForText(app, app.t('reminders.off.title'));
    },
  },
  {
    name: 'reminder-settings-not-asked',
    scenario: 'pro',
    open: async app => {
      await setNotificationPermission(app, 'undetermined');
      await openSettings(app);
      await waitForText(app, app.t('reminders.notAsked.title'));
    },
  },
  {
    name: 'reminder-settings-failed',
    scenario: 'pro',
    open: async app => {
      await openSettings(app);
      await app.page.evaluate(() =>
        window.previewServices.reminders.faults.setMode('fail'),
      );
      await clickControl(app.page, app.t('reminders.dayBefore'), 'checkbox');
      await waitForText(app, app.t('reminders.changeFailed'));
    },
  },
  {
    name: 'reminder-hour',
    scenario: 'pro',
    open: async app => {
      await openSettings(app);
      await clickControl(app.page, app.t('reminders.hour.title'));
    },
  },
  { name: 'reminder-detail', scenario: 'pro', open: openReminderSection },
  {
    name: 'reminder-detail-locked',
    scenario: 'sample',
    open: openReminderSection,
  },
  {
    name: 'reminder-detail-off',
    scenario: 'pro',
    open: async app => {
      await setNotificationPermission(app, 'denied');
      await openReminderSection(app);
      await waitForText(app, app.t('reminders.off.title'));
    },
  },
  {
    name: 'reminder-detail-past',
    scenario: 'pro',
    open: async app => {
      await openEvent(app, 'social_premium');
      await scrollToText(app, app.t('detail.checklist.title'));
    },
  },
  {
    name: 'reminder-calendar-confirm',
    scenario: 'pro',
    open: pressCalendarSwitch,
  },
  {
    name: 'reminder-calendar-progress',
    scenario: 'pro',
    platform: 'android',
    open: async app => {
      await app.page.evaluate(() =>
        window.previewServices.calendar.faults.setMode('hang', 'upsertEvent'),
      );
      await pressCalendarSwitch(app);
      for (let entryIndex = 0; entryIndex < 24; entryIndex++) {
        await app.page.evaluate(() => {
          window.previewServices.clock.advanceBy(1000);
          window.previewServices.calendar.faults.completeHungCalls();
        });
      }
    },
  },
  {
    name: 'reminder-calendar-denied',
    scenario: 'pro',
    platform: 'android',
    open: async app => {
      await app.page.evaluate(() => {
        window.previewServices.calendar.permissionAnswer = 'denied';
      });
      await pressCalendarSwitch(app);
      await waitForText(app, app.t('reminders.calendar.denied'));
    },
  },
  {
    name: 'reminder-calendar-paused',
    scenario: 'pro',
    platform: 'android',
    open: async app => {
      await pressCalendarSwitch(app);
      await waitForText(app, app.t('reminders.calendar.enabled'));
      await app.page.evaluate(() => {
        window.previewServices.calendar.permissionState = 'denied';
        window.previewServices.lifecycle.enterForeground();
      });
      await waitForText(app, app.t('reminders.calendar.noAccess.title'));
    },
  },
  {
    name: 'reminder-widget-guide',
    scenario: 'long-name',
    open: async app => {
      await openSettings(app);
      await clickControl(app.page, app.t('widget.guide.title'));
    },
  },
];
