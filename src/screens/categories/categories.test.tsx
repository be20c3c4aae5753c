import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { account, category, operation, tablesWith } from '../../ledger/testing/samples';
import { launch } from '../../navigation/testing/launch';

test('a category is renamed, and deleting one in use leads to a merge', async () => {
  const press = async (...ids) => {
    for (const id of ids) await userEvent.press(await screen.findByTestId(id));
  };
  await launch(
    tablesWith({
      accounts: [account('Cash', 'EUR', '0.00')],
      categories: [category('Food'), category('Cafe')],
      operations: [operation('25.00', 'cash', { categoryId: 'cafe' })],
    }),
  );
  await press('tab-more', 'more-categories', 'category-row-food');
  await fireEvent.changeText(screen.getByTestId('category-name'), 'Meals');
  await press('form-save', 'category-row-cafe', 'delete-category', 'merge-into-food', 'confirm');
  expect(await screen.findByTestId('category-row-food')).toHaveTextContent(/Meals1 operation/);
  expect(screen.queryByTestId('category-row-cafe')).toBeNull();
});
