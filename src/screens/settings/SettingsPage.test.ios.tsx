import { screen, userEvent } from '@testing-library/react-native';
import { account, tablesWith } from '../../ledger/testing/samples';
import { launch } from '../../navigation/testing/launch';

jest.mock('react-native-android-widget', () => {
  throw new Error('The widget library was imported on iOS');
});
jest.mock('expo-status-bar', () => ({ StatusBar: 'StatusBar' }));

test('on iOS, Settings has no widget, and the status bar follows the theme', async () => {
  const statusBar = () => screen.container.queryAll(({ type }) => type === 'StatusBar')[0].props.style;
  await launch(tablesWith({ accounts: [account('Cash', 'EUR', '100.00')] }));
  expect(statusBar()).toBe('dark');
  for (const testId of ['tab-more', 'more-settings', 'theme-dark'])
    await userEvent.press(await screen.findByTestId(testId));
  expect(await screen.findByRole('radio', { name: 'Dark', checked: true })).toBeOnTheScreen();
  expect(statusBar()).toBe('light');
  expect(screen.queryByText('Home-screen widget')).toBeNull();
});
