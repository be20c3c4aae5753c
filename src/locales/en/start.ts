export const start = {
  title: 'Choose your currency',
  hint: 'Totals are shown in it. Accounts can be in any currency, and you can change it later.',
  unreadable: 'Your data could not be read',
  unreadableHint:
    'Nothing has been overwritten. Try again, or restore a backup: the unreadable data is then set aside.',
  wiped: 'This device held a ledger, but its storage is now empty or has lost its index.',
  newerStorage: 'It was saved by a newer version of the app. Update the app.',
  damagedIndex: 'The index of the ledger is damaged.',
  damagedPage: 'A stored part of “%{table}” is damaged.',
  missingPage: 'A stored part of “%{table}” is missing.',
  crashed: 'This screen ran into a fault',
  crashedHint: 'Everything that you saved is still there.',
};
