import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { home, reading } from '../../ledger/utilities/testing/home';
import { launch } from '../../navigation/testing/launch';
import { currentLedger } from '../../services/store';

async function press(...testIds) {
  for (const testId of testIds) await userEvent.press(await screen.findByTestId(testId));
}

test('a replaced meter is read, billed and listed, and its bill is deleted', async () => {
  await launch(home({ readings: [reading('01-01', '940', { id: 'old', date: '2026-01-01' })] }));
  await press('tab-utilities', 'add-reading-power');
  await fireEvent.changeText(await screen.findByTestId('reading-value'), '25');
  await press('form-save', 'confirm');
  await screen.findByText('Reading saved');
  await press('premises-flat', 'create-bill');
  expect(await screen.findByTestId('bill-total')).toHaveTextContent('€10.00');
  await press('form-save', 'open-readings');
  expect(await screen.findByTestId('reading-power-2026-01-01')).toHaveTextContent(/Billed/);
  await press('reading-power-2026-01-01', 'confirm');
  expect(await screen.findByTestId('bill-expense')).toHaveTextContent(/€10\.00/);
  await press('delete', 'confirm');
  await screen.findByText('Bill deleted');
  expect(currentLedger().operations.count).toBe(0);
});
