import type { IsoDate } from '../../../src/domain/dates/isoDate';
import type { ProcedureType } from '../../../src/domain/procedures/procedure';
import { formatDate } from '../../../src/i18n/dateText';
import { clickControl, type PreviewPage } from '../../../test/browser/preview';
import type { Shot } from '../shot';
import { openTab, scrollToText } from '../steps';

type GroupKey = 'leave' | 'other';

function openProcedures(app: PreviewPage) {
  return openTab(app, 'Procedures');
}

async function openGroup(app: PreviewPage, group: GroupKey) {
  await openProcedures(app);
  await clickControl(
    app.page,
    new RegExp(`^${app.t(`procedures.groups.${group}`)}$`),
  );
}

async function openForm(
  app: PreviewPage,
  type: ProcedureType,
  group?: GroupKey,
) {
  await (group ? openGroup(app, group) : openProcedures(app));
  const name = app.t(`procedures.types.${type}.name`);
  await clickControl(app.page, new RegExp(group ? `^${name}` : `^${name}$`));
}

/** `date` must be in the month that the picker opens on. */
async function pickDate(app: PreviewPage, label: string, date: IsoDate) {
  await clickControl(app.page, label);
  await clickControl(
    app.page,
    formatDate(app.t, date, 'mediumWithYear'),
    'radio',
  );
}

async function fillForm(
  app: PreviewPage,
  type: ProcedureType,
  date: IsoDate,
  group?: GroupKey,
) {
  await openForm(app, type, group);
  await pickDate(app, app.t(`procedures.types.${type}.dateLabel`), date);
}

/** Records a hire that is already late, at a company without employees. */
async function recordFirstHire(app: PreviewPage) {
  await fillForm(app, 'hire', '2027-01-04');
  await clickControl(
    app.page,
    app.t('procedures.form.submitCount', { count: 5 }),
  );
}

async function openFirstHire(app: PreviewPage) {
  await recordFirstHire(app);
  await clickControl(app.page, '0/5');
}

export const shots: Shot[] = [
  { name: 'procedures', scenario: 'sample', open: openProcedures },
  {
    name: 'procedures-empty',
    scenario: 'just-installed',
    open: openProcedures,
  },
  {
    name: 'procedures-director-hire',
    scenario: 'just-installed',
    open: async app => {
      await fillForm(app, 'hire', '2027-01-18');
      await clickControl(
        app.page,
        app.t('procedures.form.isDirector.label'),
        'switch',
      );
    },
  },
  {
    name: 'procedures-nobody-paid',
    scenario: 'nobody-paid',
    open: openProcedures,
  },
  {
    name: 'procedures-other',
    scenario: 'sample',
    open: app => openGroup(app, 'other'),
  },
  {
    name: 'procedures-many-filings',
    scenario: 'just-installed',
    open: recordFirstHire,
  },
  {
    name: 'procedure-form-separation',
    scenario: 'sample',
    open: app => fillForm(app, 'separation', '2027-01-31'),
  },
  {
    name: 'procedure-form-director',
    scenario: 'just-installed',
    open: app => openForm(app, 'separation'),
  },
  {
    name: 'procedure-form-late',
    scenario: 'nobody-paid',
    open: async app => {
      await fillForm(app, 'hire', '2027-01-04');
      await scrollToText(app, app.t('procedures.filings.title'));
    },
  },
  {
    name: 'procedure-form-profile-change',
    scenario: 'just-installed',
    open: async app => {
      await fillForm(app, 'hire', '2027-01-18');
      await clickControl(
        app.page,
        app.t('procedures.profileChange.showEvents'),
      );
      await scrollToText(app, app.t('procedures.profileChange.label'));
    },
  },
  {
    name: 'procedure-form-no-filings',
    scenario: 'just-installed',
    open: async app => {
      await fillForm(app, 'office_change', '2027-01-18');
      await clickControl(
        app.page,
        app.t('procedures.questions.companyHasSocialInsurance.label'),
        'switch',
      );
    },
  },
  {
    name: 'procedure-form-leave-error',
    scenario: 'sample',
    open: async app => {
      await fillForm(app, 'childcare_leave', '2027-01-18', 'leave');
      await pickDate(app, app.t('procedures.form.endDate.label'), '2027-01-15');
    },
  },
  {
    name: 'procedure-form-age',
    scenario: 'sample',
    open: app => fillForm(app, 'age_threshold', '2027-01-20'),
  },
  {
    name: 'procedure-form-custom',
    scenario: 'sample',
    open: async app => {
      await fillForm(app, 'custom', '2027-01-29', 'other');
      await clickControl(
        app.page,
        app.t('procedures.form.submitCount', { count: 1 }),
      );
    },
  },
  {
    name: 'procedure-detail',
    scenario: 'long-name',
    open: async app => {
      await openProcedures(app);
      await clickControl(app.page, '0/2');
    },
  },
  {
    name: 'procedure-detail-late',
    scenario: 'just-installed',
    open: openFirstHire,
  },
  {
    name: 'procedure-delete',
    scenario: 'just-installed',
    open: async app => {
      await openFirstHire(app);
      await clickControl(app.page, app.t('procedures.detail.delete'));
    },
  },
];
