import { screen } from '@testing-library/react-native';
import { buildCompanyData } from '../../builders';
import { pressControl, renderApp } from '../../renderApp';

/** A row's root view gets new children exactly when the row renders again. */
function getRowChildren(): unknown[] {
  return screen
    .getAllByRole('checkbox')
    .map(checkbox => checkbox.parent?.props.children);
}

test.each(['Home', 'Schedule'])(
  'a tick on %s renders no other row again',
  async tab => {
    await renderApp({ companies: [buildCompanyData()] });
    await pressControl(tab, 'tab');
    const childrenBefore = getRowChildren();

    await pressControl(/Withholding tax payment, Dec/, 'checkbox');

    const renderedRows = getRowChildren().filter(
      children => !childrenBefore.includes(children),
    );
    expect(renderedRows).toHaveLength(1);
  },
);
