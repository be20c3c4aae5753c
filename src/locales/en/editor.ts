export const editor = {
  newTitle: 'New operation',
  editTitle: 'Edit operation',
  amount: 'Amount',
  targetAccount: 'To account',
  targetAmount: 'Target amount',
  note: 'Note',
  saved: 'Saved',
  deleted: 'Deleted',
};
