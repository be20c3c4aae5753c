export const lock = {
  title: 'Tallyhouse is locked',
  password: 'Password',
  unlock: 'Unlock',
  wrong: 'Wrong password',
  empty: 'Enter a password.',
  differs: 'The two passwords differ.',
  wait: {
    one: 'Too many tries. Try again in %{count} second.',
    other: 'Too many tries. Try again in %{count} seconds.',
  },
  unreadable:
    'The stored password could not be read. Try again, or restore a backup through “Forgot password?” on the lock screen.',
  forgot: 'Forgot password?',
  forgotHint:
    'A password cannot be recovered. You can clear it by restoring a backup file in place of this ledger. Without a backup, reinstall the app to start empty.',
  chooseBackup: 'Choose file',
  replaces:
    'It replaces the ledger on this device and signs out of Google Drive. The present ledger and its automatic backups will open only with the old password.',
  replacesForGood:
    'It replaces the ledger on this device and signs out of Google Drive. Since the stored password is unreadable, the present ledger and its automatic backups will never open again.',
  notCleared: 'The backup was restored, but the password could not be removed. Free some space and restore it again.',
  restored: 'Backup restored and password removed',
  sealed: '%{reason} · Needs the old password',
  sealedForGood: 'The password that protected this backup could not be read, so it cannot be opened.',
  remove: {
    title: 'Remove password',
    hint: 'Anyone who can use this device will be able to open the ledger.',
    confirm: 'Remove',
  },
  unseal: {
    title: 'Enter the old password',
    hint: 'This backup was made before a forgotten password was cleared. Only that password opens it.',
    confirm: 'Open',
  },
};
