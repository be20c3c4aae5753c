import type { German } from '../keys';

export const drive: German['drive'] = {
  title: 'Google Drive',
  notConfigured:
    'Google Drive ist in dieser Version der App nicht eingerichtet. Auf diesem Gerät funktioniert alles auch ohne.',
  signIn: 'Bei Google Drive anmelden',
  signInHint: 'Die App sieht dort nur ihre eigenen Dateien.',
  signedIn: 'Bei Google Drive angemeldet',
  signOut: 'Von Google Drive abmelden',
  signedOut: 'Abgemeldet. Ihre Daten bleiben auf diesem Gerät und in Drive.',
  connect: 'Google Drive verbinden',
  connecting: 'Google Drive wird verbunden',
  syncNow: 'Jetzt synchronisieren',
  syncing: 'Wird synchronisiert',
  neverSynced: 'Noch nicht synchronisiert',
  lastSync: 'Zuletzt synchronisiert: %{date}',
  unsynced: {
    one: '%{count} Änderung noch nicht synchronisiert',
    other: '%{count} Änderungen noch nicht synchronisiert',
  },
  nothingUnsynced: 'Seitdem hier keine Änderungen',
  synced: 'Synchronisiert',
  received: {
    one: 'Synchronisiert. %{count} Änderung empfangen.',
    other: 'Synchronisiert. %{count} Änderungen empfangen.',
  },
  otherAccountTitle: 'Mit einem anderen Google-Konto synchronisieren?',
  otherAccount:
    'Dieses Gerät wurde zuletzt mit %{before} synchronisiert. Mit %{now} wird dieses Haushaltsbuch dorthin kopiert und mit einem dort vorhandenen zusammengeführt. Das lässt sich nicht rückgängig machen.',
  upload: 'Backup hochladen',
  uploadHint: 'Drive behält die letzten %{max}.',
  uploading: 'Wird in Google Drive hochgeladen',
  uploaded: 'Backup in Google Drive hochgeladen',
  download: 'Backup aus Drive einspielen',
  downloading: 'Wird aus Google Drive geladen',
  backups: 'Backups in Drive',
  kilobytes: '%{size} KB',
  csvSaved: '%{name} in „Meine Ablage“ gespeichert',
  afterRestore: {
    title: 'Was soll die nächste Synchronisierung tun?',
    merge: 'Neuere Änderungen zurückholen',
    mergeHint: 'Empfohlen. Was nach diesem Backup synchronisiert wurde, kommt zurück.',
    win: 'Dem Backup Vorrang geben',
    winHint: 'Änderungen seit diesem Backup werden auf allen synchronisierten Geräten rückgängig gemacht.',
  },
  offline: 'Offline ist keine Synchronisierung möglich.',
  busy: 'Google Drive ist ausgelastet. Versuchen Sie es in ein paar Minuten erneut. Meldung: %{reason}',
  full: 'Ihr Speicher in Google Drive ist voll. Schaffen Sie dort Platz und versuchen Sie es erneut.',
  refused: 'Google Drive hat abgelehnt: %{reason}',
  oddReply: 'Die Antwort von Google Drive war nicht lesbar. Versuchen Sie es erneut oder wechseln Sie das Netzwerk.',
  overtaken: 'Ein anderes Gerät hat die Datei in Drive gerade geändert. Versuchen Sie es erneut.',
  signInAgain: 'Ihre Google-Anmeldung ist abgelaufen. Melden Sie sich erneut an.',
  signInRefused: 'Google hat die Anmeldung abgelehnt: %{reason}',
  unticked:
    'Der Zugriff auf Google Drive wurde nicht erlaubt. Versuchen Sie es erneut und setzen Sie bei Google alle Häkchen.',
  noBackups: 'In diesem Google-Konto liegt noch kein Backup. Laden Sie zuerst eines hoch.',
  noLedger:
    'In diesem Google-Konto liegt noch kein Haushaltsbuch. Tippen Sie zuerst auf dem anderen Gerät auf „Jetzt synchronisieren“.',
  damaged:
    'Die Sync-Datei in Drive ist nicht lesbar und blieb unverändert. Für einen Neuanfang löschen Sie in den Drive-Einstellungen unter „Apps verwalten“ die ausgeblendeten Daten dieser App. Dazu gehören auch ihre Backups in Drive.',
  currencyClash:
    'Das Konto „%{name}“ wird in einem Haushaltsbuch in %{code} geführt, im anderen in %{otherCode}. Beide lassen sich daher nicht zusammenführen. Spielen Sie ein Backup ein, in dem es seine ursprüngliche Währung hat.',
};
