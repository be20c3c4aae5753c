import type { German } from '../keys';

export const settings: German['settings'] = {
  title: 'Einstellungen',
  theme: 'Design',
  themes: { light: 'Hell', dark: 'Dunkel', system: 'System' },
  setPassword: 'Passwort festlegen',
  changePassword: 'Passwort ändern',
  passwordHint: 'Abfrage beim Start und nach einer Minute im Hintergrund',
  forgetWarning:
    'Ein vergessenes Passwort lässt sich nur durch Neuinstallation der App oder Einspielen eines Backups entfernen. Bewahren Sie eine aktuelle Backup-Datei auf.',
  currentPassword: 'Aktuelles Passwort',
  newPassword: 'Neues Passwort',
  repeatPassword: 'Neues Passwort wiederholen',
  passwordSet: 'Passwort festgelegt',
  passwordChanged: 'Passwort geändert',
  passwordRemoved: 'Passwort entfernt',
  widget: 'Widget für den Startbildschirm',
  widgetHint:
    'Wählen Sie die Konten, die es zeigt. Zum Hinzufügen halten Sie eine freie Stelle des Startbildschirms gedrückt. Andere Apps können lesen, was es zeigt.',
  widgetNoAccounts: 'Legen Sie ein Konto an und wählen Sie es hier, um den Saldo auf dem Startbildschirm zu sehen.',
  widgetAmounts: 'Beträge anzeigen',
  widgetAmountsHint: 'Sie sind dann ohne Passwort lesbar.',
};
