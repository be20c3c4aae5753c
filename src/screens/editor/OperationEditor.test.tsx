import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import App from '../../../App';
import { tablesOf } from '../../ledger/ledger';
import { account, category, tablesWith } from '../../ledger/testing/samples';
import { launch } from '../../navigation/testing/launch';
import { repository } from '../../services/device/repository';
import { shelf } from '../../services/device/shelf';
import { editorMemory } from '../../services/editorMemory';
import { device } from '../../services/store';
import { LedgerStore } from '../../storage/ledgerStore';

async function press(...testIds) {
  for (const testId of testIds) await fireEvent.press(await screen.findByTestId(testId));
}

/** What a restarted app would find in AsyncStorage. */
const stored = async () => tablesOf(await new LedgerStore(repository, shelf, device).whole()).operations;

beforeEach(async () => {
  await editorMemory.update(() => ({ draft: null, lastAccountId: '' }));
  await launch(tablesWith({ accounts: [account('Cash', 'EUR', '100.00')], categories: [category('Food')] }));
  await press('add-operation', 'key-3', 'key-0');
});

test('an expense with a date from the platform’s picker is stored', async () => {
  const picked = [{ nativeEvent: {} }, new Date(2026, 2, 1, 0, 30)];
  await press('date');
  if (Platform.OS === 'android') await act(() => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange(...picked));
  else {
    await fireEvent(screen.getByTestId('wheel'), 'valueChange', ...picked);
    await press('confirm');
  }
  await press('save');
  expect(await screen.findByText('€70.00')).toBeOnTheScreen();
  expect(await stored()).toMatchObject([
    { amount: '30.00', accountId: 'cash', categoryId: 'food', date: '2026-03-01' },
  ]);
});

test('Save tapped twice on a slow store saves one operation', async () => {
  const commit = repository.commit;
  const slow = Promise.withResolvers();
  jest.spyOn(repository, 'commit').mockImplementationOnce((change) => slow.promise.then(() => commit(change)));
  const save = screen.getByTestId('save');
  await act(() => [1, 2].forEach(() => save.props.onClick({ nativeEvent: {} })));
  await act(async () => slow.resolve());
  await screen.findByText('Saved €30.00');
  expect(await stored()).toHaveLength(1);
});

test('a failed save keeps the form and says why', async () => {
  jest.spyOn(repository, 'commit').mockRejectedValueOnce(new Error('database or disk is full'));
  await press('save');
  expect(await screen.findByTestId('error')).toHaveTextContent(/disk is full/);
  expect(screen.getByTestId('amount')).toHaveDisplayValue('30');
  expect(await stored()).toEqual([]);
});

test('the draft survives the system rebuilding the screen', async () => {
  await screen.unmount();
  await render(<App />);
  expect(await screen.findByTestId('amount')).toHaveDisplayValue('30');
});
