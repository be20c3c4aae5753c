export const accounts = {
  total: 'Total at current rates',
  add: 'Add account',
  newTitle: 'New account',
  editTitle: 'Edit account',
  openingBalance: 'Opening balance',
  empty: 'No accounts yet',
  emptyHint: 'Create your first account: cash, a bank account or a card.',
};
