export const settings = {
  title: 'Settings',
  theme: 'Theme',
  themes: { light: 'Light', dark: 'Dark', system: 'System' },
  setPassword: 'Set a password',
  changePassword: 'Change password',
  passwordHint: 'Asked at launch and after a minute away',
  forgetWarning:
    'A forgotten password can only be cleared by reinstalling the app or restoring a backup. Keep a recent backup file.',
  currentPassword: 'Current password',
  newPassword: 'New password',
  repeatPassword: 'New password again',
  passwordSet: 'Password set',
  passwordChanged: 'Password changed',
  passwordRemoved: 'Password removed',
  widget: 'Home-screen widget',
  widgetHint:
    'Choose the accounts that it shows. To add the widget, hold an empty spot on the home screen. Other apps can read what it shows.',
  widgetNoAccounts: 'Add an account, then choose it here to see its balance on the home screen.',
  widgetAmounts: 'Show amounts',
  widgetAmountsHint: 'They can then be read without the password.',
};
