import type { German } from '../keys';

export const start: German['start'] = {
  title: 'Wählen Sie Ihre Währung',
  hint: 'In ihr werden Summen angezeigt. Sie lässt sich später ändern, und Konten können jede Währung haben.',
  unreadable: 'Ihre Daten ließen sich nicht lesen',
  unreadableHint:
    'Nichts wurde überschrieben. Versuchen Sie es erneut oder spielen Sie ein Backup ein. Die unlesbaren Daten werden dann beiseitegelegt.',
  wiped: 'Auf diesem Gerät gab es ein Haushaltsbuch, doch der Speicher ist jetzt leer oder hat seinen Index verloren.',
  newerStorage: 'Die Daten stammen aus einer neueren Version der App. Aktualisieren Sie die App.',
  damagedIndex: 'Der Index des Haushaltsbuchs ist beschädigt.',
  damagedPage: 'Ein gespeicherter Teil von „%{table}“ ist beschädigt.',
  missingPage: 'Ein gespeicherter Teil von „%{table}“ fehlt.',
  crashed: 'Hier ist ein Fehler aufgetreten',
  crashedHint: 'Alles, was Sie gespeichert haben, ist noch da.',
};
