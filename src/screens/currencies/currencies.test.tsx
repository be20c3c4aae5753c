import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { account, operation, rate, tablesWith } from '../../ledger/testing/samples';
import { launch } from '../../navigation/testing/launch';
import { impliedRateOffer } from './impliedRateOffer';
import { rateAge } from './rateAge';

const tables = tablesWith({
  accounts: [account('Cash', 'EUR', '10.00'), account('Yen', 'JPY', '1000')],
  rates: [rate('JPY', '161', { inverted: true, date: '2020-01-01' })],
});

test('a rate is entered, and then its currency becomes the reference', async () => {
  await launch(tables);
  for (const id of ['tab-more', 'more-currencies', 'new-rate-JPY'])
    await userEvent.press(await screen.findByTestId(id));
  await fireEvent.changeText(screen.getByTestId('rate'), '160');
  for (const id of ['form-save', 'currency-row-JPY', 'make-reference'])
    await userEvent.press(await screen.findByTestId(id));
  expect(screen.getByTestId('total-after')).toHaveTextContent('¥2,600');
  await userEvent.press(screen.getByTestId('form-save'));
  expect(await screen.findByTestId('currency-row-EUR')).toHaveTextContent(/1 EUR = 160 JPYToday/);
});

test('an implied rate that is more than tenfold off asks first, and is not offered again once kept', async () => {
  await launch(tables);
  const transfer = operation('2.00', 'cash', {
    type: 'transfer',
    targetAccountId: 'yen',
    targetAmount: '3260',
    date: '2021-01-01',
  });
  expect(impliedRateOffer({ ...transfer, date: '2199-01-01' })).toBeUndefined();
  const offer = impliedRateOffer(transfer);
  expect(offer.label).toBe('Use 1 EUR = 1,630 JPY');
  await act(async () => offer.onPress());
  await userEvent.press(await screen.findByTestId('confirm'));
  expect(await screen.findByText('Saved 1 EUR = 1,630 JPY')).toBeOnTheScreen();
  expect(impliedRateOffer(transfer)).toBeUndefined();
});

test('a rate says its age in the largest unit that fits twice', () => {
  const ages = ['2027-03-16', '2027-03-14', '2027-02-01', '2026-03-01', '2024-03-15'].map((day) =>
    rateAge(day, '2027-03-15'),
  );
  expect(ages).toEqual(['Dated ahead', 'Yesterday', '42 days old', '12 months old', '3 years old']);
});
