import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { AccessibilityInfo, AppState, BackHandler, Keyboard, Platform } from 'react-native';
import { askToConfirm } from '../components/overlay/ask';
import { withProgress } from '../components/overlay/progress';
import { closeAllOverlays } from '../components/overlay/stack';
import { showToast } from '../components/overlay/Toast';
import { selectAccounts } from '../ledger/accounts';
import { startDraft } from '../ledger/entry/draft';
import { account, ledgerOf, tablesWith, unhurried } from '../ledger/testing/samples';
import { backupText } from '../services/backups/automatic';
import { editorMemory } from '../services/editorMemory';
import { pickText } from '../services/files/pickText';
import { PASSWORD, protect, resetPhone } from '../services/lock/testing/phone';
import { currentLedger, device, store } from '../services/store';
import { sendLink } from './testing/fakeLinks';
import { launch } from './testing/launch';
import { listenersOf } from './testing/listeners';

jest.mock('../services/files/pickText');

const cash = tablesWith({ accounts: [account('Cash', 'EUR', '100.00')] });
const hidePreview = Platform.OS === 'ios' ? enableAppSwitcherProtectionAsync : preventScreenCaptureAsync;

const appState = listenersOf(AppState);
const backKey = listenersOf(BackHandler);
const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => undefined);
const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
let clockOffset = 0;
jest.spyOn(device, 'now').mockImplementation(() => Date.now() + clockOffset);

const become = (state) => act(() => [...appState].forEach((listener) => listener(state)));
const pressBack = () => act(() => [...backKey].reverse().some((listener) => listener()));
const press = async (testId) => userEvent.press(await screen.findByTestId(testId));

async function leaveFor(seconds) {
  await become('background');
  clockOffset += seconds * 1000;
  await become('active');
}

async function enterPassword() {
  await fireEvent.changeText(screen.getByTestId('password'), PASSWORD);
  await press('unlock');
  await waitFor(() => expect(screen.queryByTestId('lock')).toBeNull());
}

beforeEach(async () => {
  await act(async () => closeAllOverlays());
  await resetPhone();
  jest.clearAllMocks();
});

describe('without a password', () => {
  test('nothing locks or hides, and a link opens the editor at once', async () => {
    await launch(cash);
    await leaveFor(3600);
    await act(async () => sendLink('tallyhouse://add/?amount=5'));
    expect(await screen.findByTestId('amount')).toHaveDisplayValue('');
    expect(hidePreview).not.toHaveBeenCalled();
  });

  test('a malformed or foreign link opens the app normally', async () => {
    sendLink('tallyhouse://%E0%A4%A');
    await launch(cash);
    for (const url of [
      '',
      'tallyhouse://',
      'tallyhouse://address',
      'app.tallyhouse.ledger:/oauthredirect?to=tallyhouse://add',
    ]) {
      await act(async () => sendLink(url));
    }
    expect(screen.getByTestId('add-operation')).toBeVisible();
    expect(screen.queryByTestId('amount')).toBeNull();
  });
});

describe('at launch', () => {
  beforeEach(() => protect());

  test('the ledger is not even drawn before the password, and the widget’s link continues after it', async () => {
    sendLink('tallyhouse://add');
    await launch(cash, 'lock');
    expect(screen.queryByText(/€|Cash/, { includeHiddenElements: true })).toBeNull();
    expect(hidePreview).toHaveBeenCalled();
    await enterPassword();
    expect(await screen.findByTestId('amount')).toBeVisible();
  });

  test('a stored draft comes back after unlocking, and a link does not overwrite it', async () => {
    const draft = { ...startDraft({ action: 'add' }, '', currentLedger(), device), amount: '42' };
    await editorMemory.update(() => ({ draft, lastAccountId: '' }));
    sendLink('tallyhouse://add');
    await launch(cash, 'lock');
    await enterPassword();
    expect(await screen.findByTestId('amount')).toHaveDisplayValue('42');
  });
});

describe('on return', () => {
  beforeEach(async () => {
    await protect();
    await launch(cash, 'lock');
    await enterPassword();
  });

  test('a short absence only veils the app, and a clock set back locks it', async () => {
    await become('background');
    expect(screen.getByTestId('add-operation')).not.toBeVisible();
    await leaveFor(45);
    expect(screen.getByTestId('add-operation')).toBeVisible();
    await leaveFor(-3600);
    expect(screen.getByTestId('lock')).toBeVisible();
  });

  if (Platform.OS === 'android') {
    test('the pickers’ own windows close as the app leaves, and again as it locks', async () => {
      const pickers = () => screen.container.queryAll(({ type }) => /Picker/.test(type));
      await press('add-operation');
      await become('background');
      expect(pickers()).toEqual([]);
      expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledTimes(1);
      await leaveFor(60);
      expect(pickers()).toEqual([]);
      expect(DateTimePickerAndroid.dismiss).toHaveBeenNthCalledWith(2, 'date');
      await enterPassword();
      expect(pickers()).not.toEqual([]);
    });
  }

  test('after a minute the lock covers an open sheet, keeps the back key from it, and gives it back as typed', async () => {
    for (const testId of ['add-operation', 'key-3', 'key-0']) await press(testId);
    dismissKeyboard.mockClear();
    await leaveFor(60);
    expect(dismissKeyboard).toHaveBeenCalled();
    expect(screen.queryByText(/€|Cash/)).toBeNull();
    await pressBack();
    expect(exitApp).toHaveBeenCalled();
    await enterPassword();
    expect(screen.getByTestId('amount')).toHaveDisplayValue('30');
  });

  test('a link and a toast that arrive beneath the lock wait for it', async () => {
    await leaveFor(60);
    dismissKeyboard.mockClear();
    await act(async () => sendLink('tallyhouse://add'));
    await act(() => showToast({ text: 'Saved €30.00' }));
    expect(screen.queryByTestId('amount', { includeHiddenElements: true })).toBeNull();
    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
    expect(dismissKeyboard).not.toHaveBeenCalled();
    await pressBack();
    expect(exitApp).toHaveBeenCalled();
    await enterPassword();
    expect(screen.getByTestId('amount')).toBeVisible();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Saved €30.00');
  });

  test('the lock’s own dialog shows above it, and the app’s stays beneath', async () => {
    await leaveFor(60);
    await press('forgot-password');
    await act(() => void askToConfirm({ title: 'Delete Cash?', confirmLabel: 'Delete' }));
    expect(screen.getByTestId('confirm')).toHaveTextContent('Choose file');
    await pressBack();
    expect(screen.queryByTestId('confirm')).toBeNull();
    await enterPassword();
    expect(screen.getByText('Delete Cash?')).toBeVisible();
  });

  test('work still running beneath the lock cannot bring the ledger back once the password is cleared', async () => {
    const upload = Promise.withResolvers();
    const sync = async (_, signal) => {
      signal.addEventListener('abort', () => setTimeout(upload.resolve, 200));
      await upload.promise;
      await store.run(() => ({ accounts: cash.accounts }));
    };
    let running;
    await act(async () => void (running = withProgress('Syncing', sync)));
    await leaveFor(60);
    pickText.mockResolvedValue(await backupText(ledgerOf(tablesWith({})), unhurried));
    for (const testId of ['forgot-password', 'confirm', 'confirm']) await press(testId);
    await screen.findByText('Backup restored and password removed', {}, { timeout: 30_000 });
    upload.resolve();
    await running;
    expect(selectAccounts(currentLedger())).toEqual([]);
    expect(screen.queryByTestId('undo')).toBeNull();
  });
});
