import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { EMPTY_TABLES } from '../ledger/records';
import { shelf } from '../services/device/shelf';
import { launch } from './testing/launch';

test('a first launch asks for the currency, stores it and shows the empty list', async () => {
  await launch(EMPTY_TABLES, 'currency-EUR');
  await fireEvent.press(screen.getByTestId('currency-EUR'));
  expect(await screen.findByText('No operations yet. Tap + to add one.')).toBeOnTheScreen();
  expect(await AsyncStorage.getAllKeys()).toContain('ledger');
  expect(await shelf.list()).toEqual(['ledger-exists']);
});
