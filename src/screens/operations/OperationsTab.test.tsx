import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { clearFilter } from '../../hooks/useFilter';
import { EVERY_KIND } from '../../ledger/testing/everyKind';
import { launch } from '../../navigation/testing/launch';
import { currentLedger } from '../../services/store';

async function press(...testIds: string[]) {
  for (const testId of testIds) await fireEvent.press(await screen.findByTestId(testId));
}

beforeEach(async () => {
  clearFilter();
  await launch(EVERY_KIND);
});

test('a screen reader reaches the hold menu, and what it deletes can be restored', async () => {
  await fireEvent(screen.getByTestId('operation-market'), 'accessibilityAction', {
    nativeEvent: { actionName: 'longpress' },
  });
  await press('menu-delete');
  await waitFor(() => expect(screen.queryByTestId('operation-market')).toBeNull());
  await press('open-deleted', 'deleted-market');
  expect(await screen.findByText('Nothing has been deleted')).toBeOnTheScreen();
  expect(currentLedger().operations.count).toBe(9);
});

test('all the matches of a filter move to another category', async () => {
  await press('filter-category', 'filter-choice-food', 'filter-done');
  expect(screen.getByTestId('match-count')).toHaveTextContent('2 operations');
  await press('select-start', 'select-all', 'bulk-category', 'menu-home');
  expect(await screen.findByText('2 operations changed')).toBeOnTheScreen();
  expect(screen.getByText('Nothing matches')).toBeOnTheScreen();
});
