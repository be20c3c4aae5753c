import type { German } from '../keys';

export const backup: German['backup'] = {
  title: 'Backup & Sync',
  heading: 'Backup',
  create: 'Backup erstellen',
  createDetail: 'Alles als Datei in einem Ordner Ihrer Wahl speichern',
  share: 'Backup teilen',
  restoreDetail: 'Das Haushaltsbuch durch eine Backup-Datei ersetzen',
  writing: 'Backup wird erstellt',
  notEncrypted: 'Backups und CSV-Dateien sind nicht verschlüsselt. Wer die Datei hat, kann sie lesen.',
  outgrown: 'Damit würde das Haushaltsbuch zu groß für ein Backup von %{max} MB. Gelöschte Buchungen zählen mit.',
  saved: 'Datei gespeichert',
  notSaved: 'Die Datei wurde nicht gespeichert',
  folderRefused:
    'In diesem Ordner ließ sich die Datei nicht speichern. Wählen Sie einen anderen. Das Gerät meldet: %{reason}',
  otherFolder: 'Anderen Ordner wählen',
};
