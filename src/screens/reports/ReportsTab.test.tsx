import { act, fireEvent, screen } from '@testing-library/react-native';
import { changeFilter, clearFilter } from '../../hooks/useFilter';
import * as byMonth from '../../ledger/reports/byMonth';
import { METERED } from '../../ledger/reports/testing/metered';
import { EVERY_KIND } from '../../ledger/testing/everyKind';
import { launch } from '../../navigation/testing/launch';

const press = async (testId) => fireEvent.press(await screen.findByTestId(testId));

beforeEach(clearFilter);

test('each report shows its figures, and a subcategory opens its operations', async () => {
  await launch({ ...EVERY_KIND, ...METERED });
  await press('tab-reports');
  await fireEvent(await screen.findByTestId('report-chart'), 'layout', { nativeEvent: { layout: { width: 300 } } });
  expect(screen.getByTestId('report-row-2027-03')).toHaveAccessibleName(
    'Mar 2027, Spending, €63.50, Income, €1,250.00, Net, €1,186.50',
  );
  await press('report-balances');
  expect(screen.getByTestId('report-end')).toHaveTextContent('€2,192.50');
  await press('report-meters');
  expect(screen.getByTestId('report-used')).toHaveTextContent('65 kWh');
  await press('report-categories');
  await press('report-row-food');
  await press('report-part-cafe');
  expect(await screen.findByTestId('report-operation-coffee')).toHaveTextContent(/Crème brûlée/);
});

test('a report out of view does no work while a search is typed, and catches up on return', async () => {
  await launch(EVERY_KIND);
  await press('tab-reports');
  await press('tab-operations');
  const worked = jest.spyOn(byMonth, 'reportByMonth');
  await act(() => changeFilter({ search: 'lamp' }));
  expect(worked).not.toHaveBeenCalled();
  await press('tab-reports');
  expect(await screen.findByTestId('report-spending')).toHaveTextContent('€120.00');
  expect(worked).toHaveBeenCalled();
});
