// The library's own JavaScript runs here, down to the native calls that would draw.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { AppRegistry, NativeModules, PixelRatio } from 'react-native';
import { expo } from '../../app.json';
import { todayOn } from '../ledger/command';
import { household } from '../ledger/testing/household';
import { account, operation, tablesWith, unhurried } from '../ledger/testing/samples';
import { launch } from '../navigation/testing/launch';
import { shelf } from '../services/device/shelf';
import { fakeFiles } from '../services/files/testing/fakeFileSystem';
import { protect, resetPhone } from '../services/lock/testing/phone';
import { preferences } from '../services/preferences';
import { device, store } from '../services/store';
import { DARK, LIGHT } from '../styles/colors';

jest.mock('react-native-android-widget', () => {
  jest.requireActual('react-native').NativeModules.AndroidWidget ??= {
    drawWidgetById: jest.fn(),
    getWidgetInfo: async (widgetName) => [{ widgetName, widgetId: 1, width: 300, height: 120 }],
  };
  return jest.requireActual('react-native-android-widget');
});

const [{ name: widgetName }] = expo.plugins.find(([plugin]) => plugin === 'react-native-android-widget')[1].widgets;
const accounts = [account('Cash', 'EUR', '100.00'), account('Yen', 'JPY', '5000', { sortOrder: 1 })];
const tables = tablesWith({ accounts, operations: [operation('30.00', 'cash')] });

const nodesOf = (node) => [node, ...node.children.flatMap(nodesOf)];
const drawn = () => NativeModules.AndroidWidget.drawWidgetById.mock.lastCall[0];
const texts = () => nodesOf(drawn().light).flatMap(({ props }) => props.text ?? []);

async function keep(stored, widgetAccountIds = stored.accounts.map(({ id }) => id)) {
  await store.replace(stored, unhurried);
  await preferences.update(() => ({ theme: 'system', widgetAccountIds }));
}

/** Starts a new copy of the app's modules without a screen, on the same storage, and sends it the timer's update. */
async function wake() {
  const register = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation(() => undefined);
  let woken;
  jest.isolateModules(() => {
    woken = { ...jest.requireActual('./homeWidget'), ...jest.requireActual('../services/store') };
  });
  woken.homeWidget.register();
  await register.mock.lastCall[1]()({
    widgetAction: 'WIDGET_UPDATE',
    widgetName,
    widgetId: 1,
    width: 250,
    height: 110,
  });
  return woken.store.state.getState();
}

beforeEach(async () => {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(1);
  await resetPhone();
});

test('it draws the chosen accounts in light and dark, with a + that sends the add link', async () => {
  await keep(tables, ['cash', 'gone']);
  await wake();
  expect(texts()).toEqual(['Cash', '€70.00', '+']);
  expect([drawn().light, drawn().dark].map(({ props }) => props.backgroundColor)).toEqual([LIGHT.card, DARK.card]);
  expect(nodesOf(drawn().light).find(({ props }) => props.clickAction === 'OPEN_URI').props).toMatchObject({
    clickActionData: { uri: 'tallyhouse://add' },
    accessibilityLabel: 'Add operation',
  });
});

test('with no account chosen it says where to choose', async () => {
  await keep(tables, []);
  await wake();
  expect(texts()).toEqual([expect.stringContaining('Settings'), '+']);
});

test('it counts the accounts that do not fit, and sets a long amount smaller instead of cutting it', async () => {
  await keep(
    tablesWith({
      accounts: [...'ABCDE'].map((name, sortOrder) =>
        account(name, 'EUR', sortOrder ? '1.00' : '999999999999.99', { sortOrder }),
      ),
    }),
  );
  await wake();
  expect(texts()).toEqual(['A', '€999,999,999,999.99', 'B', '€1.00', '3 more accounts', '+']);
  const amounts = nodesOf(drawn().light).filter(({ props }) => props.text?.startsWith('€'));
  expect(amounts.map(({ props }) => [props.fontSize, props.truncate])).toEqual([
    [9, undefined],
    [16, undefined],
  ]);
});

test.each([
  ['a password', () => protect()],
  ['an unreadable lock', () => shelf.write('lock.json', '')],
])('with %s no amount is in the picture or its spoken label', async (_, lock) => {
  await keep(tables);
  await lock();
  await wake();
  expect(texts()).toEqual(['Cash', '••••', 'Yen', '••••', '+']);
  expect(JSON.stringify(drawn())).not.toMatch(/[€¥]/);
});

test('it posts a due template, once', async () => {
  const today = todayOn(device);
  const { date, ...movement } = operation('5.00', 'cash');
  await keep({
    ...tables,
    templates: [{ ...movement, frequency: 'monthly', startDate: today, nextDue: today, autoPost: true }],
  });
  for (let updates = 0; updates < 2; updates++) {
    await wake();
    expect(texts()).toContain('€65.00');
  }
});

test('it does not load the whole ledger to draw', async () => {
  await keep(household({ operations: 5000 }));
  const { ledger } = await wake();
  expect(texts()[1]).toMatch(/\d/);
  expect(ledger.operations.pages.length).toBeLessThanOrEqual(2);
});

test('on unreadable data it says so and writes nothing', async () => {
  await keep(tables);
  await AsyncStorage.setItem('ledger', 'garbage');
  const disk = async () => [await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()), [...fakeFiles]];
  const before = await disk();
  await wake();
  expect(texts()).toEqual(['Your data could not be read. Open Tallyhouse.', '+']);
  expect(await disk()).toEqual(before);
});

test('while the app runs it follows Settings, every save and the password', async () => {
  const press = async (...testIds) => {
    for (const testId of testIds) await userEvent.press(await screen.findByTestId(testId));
  };
  const shows = (amount) => waitFor(() => expect(texts()).toEqual(['Cash', amount, '+']));
  await launch(tables);
  await press('tab-more', 'more-settings', 'widget-account-cash');
  await shows('€70.00');
  await press('set-password');
  for (const testId of ['new-password', 'repeat-password']) await userEvent.paste(screen.getByTestId(testId), 'secret');
  await press('form-save');
  await shows('••••');
  await press('widget-amounts', 'back', 'add-operation', 'key-5', 'save');
  await shows('€65.00');
  expect(NativeModules.AndroidWidget.drawWidgetById).toHaveBeenLastCalledWith(expect.anything(), widgetName, 1);
});
