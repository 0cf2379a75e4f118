import { screen } from '@testing-library/react-native';
import { buildCompanyData } from '../../builders';
import { press, renderApp } from '../../renderApp';

const companies = [
  buildCompanyData(),
  buildCompanyData({ id: 'company-2', name: 'Second KK' }),
];

test('the list across companies grows beyond eight rows', async () => {
  await renderApp({ isPro: true, companies });
  await press(/^Switch company/);
  await press(/^All companies/, 'radio');

  await press('Show more');

  expect(screen.getAllByRole('checkbox')).toHaveLength(24);
});

test.each(['Schedule', 'Calendar'])(
  '%s says why a company is read-only',
  async tab => {
    await renderApp({ companies, device: { lastCompanyId: 'company-2' } });

    await press(tab, 'tab');

    expect(
      screen.getByText('Read-only: the free plan edits one company'),
    ).toBeOnTheScreen();
  },
);
