export const widget = {
  fresh: 'Open Tallyhouse to start your ledger.',
  noAccounts: 'Choose accounts in Tallyhouse, under More › Settings.',
  unreadable: 'Your data could not be read. Open Tallyhouse.',
  hidden: 'amount hidden',
  more: { one: '%{count} more account', other: '%{count} more accounts' },
};
