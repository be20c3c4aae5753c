export const operations = {
  empty: 'No operations yet. Tap + to add one.',
  recentlyDeleted: 'Recently deleted',
};
