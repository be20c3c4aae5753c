import { act, screen, userEvent } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { template } from '../../ledger/templates/testing/template';
import { account, tablesWith } from '../../ledger/testing/samples';
import { launch } from '../../navigation/testing/launch';
import { repository } from '../../services/device/repository';
import { currentLedger, device } from '../../services/store';

const home = (rent) => tablesWith({ accounts: [account('Bank', 'EUR', '1000.00')], templates: [rent] });
const setDay = (day) => jest.spyOn(device, 'now').mockReturnValue(new Date(`${day}T12:00:00`).getTime());

function returnOn(day) {
  setDay(day);
  return act(async () =>
    AppState.addEventListener.mock.calls.forEach(([name, listener]) => name === 'change' && listener('active')),
  );
}

beforeEach(() => {
  AppState.addEventListener.mockClear();
  setDay('2027-03-15');
});

test('a failure to post stays in view until a return to the app posts it', async () => {
  await launch(home(template('2027-04-01')));
  const commit = jest.spyOn(repository, 'commit').mockRejectedValue(new Error('disk is full'));
  await returnOn('2027-04-01');
  expect(await screen.findByTestId('error')).toHaveTextContent(/could not be posted.*disk is full/);
  expect(currentLedger().templates).toMatchObject([{ nextDue: '2027-04-01' }]);
  commit.mockRestore();
  await returnOn('2027-04-01');
  expect(await screen.findByText('€200.00')).toBeOnTheScreen();
  expect(screen.queryByTestId('error')).toBeNull();
});

test('a due template is confirmed by way of the notice on Operations', async () => {
  await launch(home(template('2027-04-01', { autoPost: false })));
  await returnOn('2027-04-02');
  await userEvent.press(await screen.findByTestId('templates-due'));
  await userEvent.press(await screen.findByTestId('confirm-rent'));
  expect(await screen.findByText('Next due May 1, 2027')).toBeOnTheScreen();
  await userEvent.press(screen.getByTestId('template-rent'));
  expect(screen.getByTestId('amount')).toHaveDisplayValue('800.00');
  expect(currentLedger().operations.count).toBe(1);
});
