import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, ScrollView, TextInput } from 'react-native';
import { account, tablesWith } from '../ledger/testing/samples';
import { launch } from './testing/launch';
import { listenersOf } from './testing/listeners';

const backKey = listenersOf(BackHandler);
const pressBack = () => act(async () => [...backKey].reverse().some((listener) => listener()));
const press = async (testId) => userEvent.press(await screen.findByTestId(testId));

beforeEach(async () => {
  await launch(tablesWith({ accounts: [account('Cash', 'EUR', '100.00')] }));
  await press('add-operation');
});

test('the back button closes the top sheet only, and asks before it drops what was typed', async () => {
  await press('key-7');
  await press('other-currency');
  expect(await screen.findByTestId('currency-EUR')).toBeVisible();
  await pressBack();
  expect(screen.queryByTestId('currency-EUR')).toBeNull();
  await pressBack();
  expect(screen.getByTestId('confirm')).toBeVisible();
  await pressBack();
  expect(screen.getByTestId('amount')).toHaveDisplayValue('7');
  await press('key-erase');
  await pressBack();
  expect(screen.getByTestId('add-operation')).toBeVisible();
});

test('when the keyboard shortens a sheet, the field being typed in scrolls into what is left', async () => {
  const note = { measureLayout: (_, measured) => measured(0, 400, 300, 44) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(note);
  jest.spyOn(ScrollView.prototype, 'getInnerViewRef').mockReturnValue({});
  await act(async () => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 340, height: 300 } }));
  await fireEvent(screen.getByTestId('form-scroll'), 'layout', { nativeEvent: { layout: { height: 200 } } });
  await waitFor(() => expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 300, animated: false }));
});
