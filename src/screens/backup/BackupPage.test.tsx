import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { changeFilter } from '../../hooks/useFilter';
import { dayAt } from '../../ledger/days';
import { EVERY_KIND } from '../../ledger/testing/everyKind';
import { launch } from '../../navigation/testing/launch';
import { Directory, fakeFiles, File } from '../../services/files/testing/fakeFileSystem';
import { currentLedger } from '../../services/store';
import { sendCsvToDrive } from '../drive/csvToDrive';

jest.mock('../drive/csvToDrive', () => ({ driveConfigured: true, sendCsvToDrive: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

async function press(...ids) {
  for (const id of ids) await userEvent.press(await screen.findByTestId(id, {}, { timeout: 20_000 }));
}

const filesIn = (folder) => [...fakeFiles.keys()].filter((uri) => uri.startsWith(`file:///${folder}/`));

async function importFile(text) {
  fakeFiles.set('file:///cache/picked', text);
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'file:///cache/picked', size: text.length }] });
  await press('import-csv', 'confirm');
}

beforeEach(async () => {
  jest.restoreAllMocks();
  for (const uri of filesIn('card')) fakeFiles.delete(uri);
  await launch(EVERY_KIND);
  await press('tab-more', 'more-backup');
});

test('a folder that refuses keeps no half file, and another is asked for; an earlier export is never overwritten', async () => {
  fakeFiles.set(`file:///card/tallyhouse-operations-${dayAt(Date.now())}.csv`, 'earlier');
  const locked = new Directory('file:///locked');
  locked.createFile = (name) =>
    Object.assign(Directory.prototype.createFile.call(locked, name), {
      write: () => Promise.reject(new Error('Permission denied')),
    });
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValueOnce(locked);
  await press('export-csv');
  await screen.findByText(/Choose another one.*Permission denied/);
  await press('confirm');
  await screen.findByText('File saved');
  expect(filesIn('locked')).toEqual([]);
  expect(filesIn('card').map((uri) => fakeFiles.get(uri))).toEqual([
    'earlier',
    expect.stringContaining('Crème brûlée'),
  ]);
});

test('closing the folder picker is no error', async () => {
  const code = Platform.select({ android: 'ERR_PICKER_CANCELLED', ios: 'ERR_FILE_PICKING_CANCELLED' });
  const picker = jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue({ code });
  await press('create-backup');
  await waitFor(() => expect(picker).toHaveBeenCalled());
  expect(screen.queryByText(/saved/)).toBeNull();
});

test('a backup is shared as a file, and only the last shared file stays in the cache', async () => {
  await press('share-csv', 'share-backup');
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(2));
  const [uri, options] = shareAsync.mock.lastCall;
  expect([filesIn('cache/shared'), options]).toEqual([[uri], { mimeType: 'application/json' }]);
  expect(JSON.parse(fakeFiles.get(uri)).tables.operations).toHaveLength(9);
});

test('an import goes ahead only once the ledger before it is backed up', async () => {
  const text = 'date,amount,account\n2027-01-25,-3.40,Cash\n';
  const write = jest.spyOn(File.prototype, 'write').mockRejectedValue(new Error('No space left'));
  await importFile(text);
  expect(await screen.findByTestId('error')).toHaveTextContent(/Nothing was changed.*No space left/);
  expect(currentLedger().operations.count).toBe(9);

  write.mockRestore();
  await press('cancel');
  await importFile(text);
  await screen.findByText('1 operation imported');
  expect(currentLedger().operations.count).toBe(10);
  const kept = filesIn('documents').find((uri) => /-import.*\.json$/.test(uri));
  expect(JSON.parse(fakeFiles.get(kept)).tables.operations).toHaveLength(9);
});

test('with a filter set, the user chooses what goes to Drive', async () => {
  await act(() => changeFilter({ search: 'lamp' }));
  await press('export-csv-drive', 'menu-filtered');
  await waitFor(() => expect(sendCsvToDrive).toHaveBeenCalled());
  const [, text] = sendCsvToDrive.mock.lastCall;
  expect(text.split('\r\n').slice(1)).toEqual(['2027-03-08,expense,120.00,EUR,Bank,Home,,,Lamp', '']);
});
