import { goOffline, google } from '../../services/drive/testing/phoneWithGoogle';
import { act, screen, userEvent } from '@testing-library/react-native';
import { EMPTY_TABLES } from '../../ledger/records';
import { account, operation, tablesWith } from '../../ledger/testing/samples';
import { launch } from '../../navigation/testing/launch';
import { signOutOfDrive } from '../../services/drive/session';
import { preferences } from '../../services/preferences';
import { sendCsvToDrive } from './csvToDrive';

const LEDGER = tablesWith({
  accounts: [account('Cash', 'EUR', '100.00')],
  operations: [operation('30.00', 'cash', { id: 'market' })],
});
const PATIENT = { timeout: 30_000 };

async function press(...testIds: string[]) {
  for (const testId of testIds) await userEvent.press(await screen.findByTestId(testId, {}, PATIENT));
}

beforeEach(signOutOfDrive);

test('a first launch takes the synced ledger from Drive, and keeps its own theme', async () => {
  await preferences.update(() => ({ theme: 'light', widgetAccountIds: ['cash'] }));
  await launch(LEDGER);
  await press('tab-more', 'more-backup', 'sync-now');
  expect(await screen.findByText(/No changes here since then/, {}, PATIENT)).toBeOnTheScreen();
  await screen.unmount();

  await signOutOfDrive();
  await preferences.update(() => ({ theme: 'dark', widgetAccountIds: [] }));
  await launch(EMPTY_TABLES, 'connect-drive');
  await press('connect-drive');
  expect(await screen.findByText('Synced. 3 changes came in.', {}, PATIENT)).toBeOnTheScreen();
  expect(await screen.findByTestId('operation-market', {}, PATIENT)).toBeOnTheScreen();
  expect(preferences.value).toEqual({ theme: 'dark', widgetAccountIds: [] });
});

test('offline, Sync now says so without opening the sign-in page', async () => {
  await launch(LEDGER);
  goOffline();
  await press('tab-more', 'more-backup', 'sync-now');
  expect(await screen.findByText('Sync unavailable offline.', {}, PATIENT)).toBeOnTheScreen();
});

test('a CSV export becomes a normal file in My Drive, with its byte-order mark', async () => {
  await launch(LEDGER);
  await act(() => sendCsvToDrive('operations.csv', '\uFEFFdate\r\n'));
  expect(screen.getByText('operations.csv saved to My Drive')).toBeOnTheScreen();
  expect(google.files).toMatchObject([{ name: 'operations.csv', mimeType: 'text/csv', text: '\uFEFFdate\r\n' }]);
  expect(google.files[0].parents).toBeUndefined();
});
