export const templates = {
  title: 'Templates',
  noLongerDue: 'This date has been confirmed, skipped or changed in the meantime.',
};
