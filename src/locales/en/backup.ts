export const backup = { title: 'Backup & sync' };
