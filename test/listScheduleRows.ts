import { fireEvent, screen, waitFor } from '@testing-library/react-native';

const VIEWPORT_HEIGHT = 100_000;

/** Gives the Schedule's virtualized list a viewport that fits every row, and returns the rows' labels. */
export async function listScheduleRows(lastRowName: RegExp): Promise<string[]> {
  const list = screen.getByTestId('schedule-list');
  await fireEvent(list, 'layout', {
    nativeEvent: { layout: { width: 390, height: VIEWPORT_HEIGHT } },
  });
  await fireEvent(list, 'contentSizeChange', 390, VIEWPORT_HEIGHT);
  await waitFor(() => screen.getByRole('checkbox', { name: lastRowName }), {
    timeout: 30_000,
  });
  return screen
    .getAllByRole('checkbox')
    .map(row => String(row.props.accessibilityLabel).replace('Done: ', ''));
}
