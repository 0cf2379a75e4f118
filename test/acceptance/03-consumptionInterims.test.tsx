import { screen } from '@testing-library/react-native';
import { createCompanyThroughOnboarding, openCompanyForm } from '../flows';
import { listScheduleRows } from '../listScheduleRows';
import { pressControl, renderApp } from '../renderApp';

async function openConsumptionSchedule() {
  await pressControl('Schedule', 'tab');
  await pressControl('Consumption', 'radio');
}

describe.each([
  { today: '2027-01-11', earlierYearCount: 0, yearName: 'FY Mar 2027' },
  { today: '2027-04-10', earlierYearCount: 1, yearName: 'FY Mar 2028' },
  { today: '2027-06-05', earlierYearCount: 0, yearName: 'FY Mar 2028' },
])(
  'acceptance 3: eleven interims, installed on $today',
  ({ today, earlierYearCount, yearName }) => {
    const finalReturn = new RegExp(`Consumption tax return, ${yearName}`);

    beforeEach(async () => {
      await renderApp({ today });
      await createCompanyThroughOnboarding(() => pressControl('11', 'radio'));
    });

    test('the Schedule shows the 11 interims of the year', async () => {
      await openConsumptionSchedule();

      // The year also has the election date and the final return.
      expect(screen.getByRole('radio', { name: 'All 13' })).toBeOnTheScreen();
      const interims = (await listScheduleRows(finalReturn)).filter(label =>
        label.startsWith('Interim consumption tax'),
      );
      expect(interims).toHaveLength(11 + earlierYearCount);
    });

    test('setting the company to exempt removes them all', async () => {
      await openCompanyForm();
      await pressControl('Exempt', 'radio');
      await pressControl('Save');
      await pressControl('Back');

      await openConsumptionSchedule();

      expect(screen.getByText('Nothing due here')).toBeOnTheScreen();
    });
  },
);
