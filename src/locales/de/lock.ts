import type { German } from '../keys';

export const lock: German['lock'] = {
  title: 'Tallyhouse ist gesperrt',
  password: 'Passwort',
  unlock: 'Entsperren',
  wrong: 'Falsches Passwort',
  empty: 'Geben Sie ein Passwort ein.',
  differs: 'Die Passwörter stimmen nicht überein.',
  wait: {
    one: 'Zu viele Versuche. Nächster Versuch in %{count} Sekunde.',
    other: 'Zu viele Versuche. Nächster Versuch in %{count} Sekunden.',
  },
  unreadable:
    'Das gespeicherte Passwort war nicht lesbar. Versuchen Sie es erneut oder spielen Sie über „Passwort vergessen?“ auf dem Sperrbildschirm ein Backup ein.',
  forgot: 'Passwort vergessen?',
  forgotHint:
    'Ein Passwort lässt sich nicht wiederherstellen. Sie entfernen es, indem Sie dieses Haushaltsbuch durch eine Backup-Datei ersetzen. Ohne Backup installieren Sie die App neu und beginnen ohne Daten.',
  chooseBackup: 'Datei wählen',
  replaces:
    'Es ersetzt das Haushaltsbuch auf diesem Gerät und meldet Sie von Google Drive ab. Das jetzige Haushaltsbuch und seine automatischen Backups lassen sich dann nur mit dem alten Passwort öffnen.',
  replacesForGood:
    'Es ersetzt das Haushaltsbuch auf diesem Gerät und meldet Sie von Google Drive ab. Da das gespeicherte Passwort nicht lesbar ist, lassen sich das jetzige Haushaltsbuch und seine automatischen Backups nie wieder öffnen.',
  notCleared:
    'Das Backup wurde eingespielt, aber das Passwort ließ sich nicht entfernen. Geben Sie Speicher frei und spielen Sie es erneut ein.',
  restored: 'Backup eingespielt und Passwort entfernt',
  sealed: '%{reason} · Altes Passwort nötig',
  sealedForGood: 'Das Passwort dieses Backups war nicht lesbar, daher lässt es sich nicht öffnen.',
  remove: {
    title: 'Passwort entfernen',
    hint: 'Wer dieses Gerät benutzt, kann dann das Haushaltsbuch öffnen.',
    confirm: 'Entfernen',
  },
  unseal: {
    title: 'Altes Passwort eingeben',
    hint: 'Dieses Backup entstand, bevor ein vergessenes Passwort entfernt wurde. Nur jenes Passwort öffnet es.',
    confirm: 'Öffnen',
  },
};
