import { screen } from '@testing-library/react-native';
import { buildCompanyData } from '../../builders';
import { pressControl, renderApp } from '../../renderApp';

const companies = [
  buildCompanyData(),
  buildCompanyData({ id: 'company-2', name: 'Second KK' }),
];

test('the list across companies grows beyond eight rows', async () => {
  await renderApp({ isPro: true, companies });
  await pressControl(/^Switch company/);
  await pressControl(/^All companies/, 'radio');

  await pressControl('Show more');

  expect(screen.getAllByRole('checkbox')).toHaveLength(24);
});

test.each(['Schedule', 'Calendar'])(
  '%s says why a company is read-only',
  async tab => {
    await renderApp({ companies, device: { lastCompanyId: 'company-2' } });

    await pressControl(tab, 'tab');

    expect(
      screen.getByText('Read-only: the free plan edits one company'),
    ).toBeOnTheScreen();
  },
);
