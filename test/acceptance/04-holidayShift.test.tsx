import { screen } from '@testing-library/react-native';
import { buildCompanyData } from '../builders';
import { pressControl, renderApp } from '../renderApp';

test('acceptance 4: a Sunday deadline shows the Monday and the original Sunday', async () => {
  await renderApp({ companies: [buildCompanyData()] });

  await pressControl(/^Statutory payment reports/);

  expect(screen.getByText('Original date').parent).toHaveTextContent(
    'Original dateSun 31 Jan',
  );
  expect(screen.getByText('Due').parent).toHaveTextContent('DueMon 1 Feb');
  expect(
    screen.getByText(
      '31 January is a Sunday, so the deadline moves to the next business day',
    ),
  ).toBeOnTheScreen();
});
