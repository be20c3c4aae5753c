import { fireEvent, screen } from '@testing-library/react-native';
import { dayAt } from '../../ledger/days';
import { account, operation, rate, tablesWith } from '../../ledger/testing/samples';
import { launch } from '../../navigation/testing/launch';

const press = async (testId) => fireEvent.press(await screen.findByTestId(testId));

test('a card opens its statement, where reconciling moves the balance and the total', async () => {
  const operations = [operation('1.275', 'dinars', { id: 'tea', date: dayAt(Date.now()) })];
  await launch(tablesWith({ accounts: [account('Dinars', 'KWD', '10.000')], rates: [rate('KWD', '3')], operations }));
  await press('tab-accounts');
  await fireEvent(await screen.findByTestId('trend'), 'layout', { nativeEvent: { layout: { width: 390 } } });
  expect(screen.getByTestId('trend')).toHaveAccessibleName(/from €30.00 .* to €26.18/);
  expect(screen.getByTestId('account-worth-dinars')).toHaveTextContent(/€26.18/);

  await press('account-card-dinars');
  expect(await screen.findByTestId('statement-line-tea')).toHaveTextContent(/1\.275.*Balance.*8\.725/);
  await press('statement-reconcile');
  await fireEvent.changeText(await screen.findByTestId('reconcile-actual'), '8');
  expect(screen.getByTestId('reconcile-difference')).toHaveTextContent(/^-.*0\.725$/);
  await press('form-save');
  await screen.findByText('Balance adjusted');
  await press('back');
  expect(await screen.findByTestId('accounts-total')).toHaveTextContent('€24.00');
});
