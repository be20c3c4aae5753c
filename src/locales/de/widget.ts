import type { German } from '../keys';

export const widget: German['widget'] = {
  fresh: 'Öffnen Sie Tallyhouse, um loszulegen.',
  noAccounts: 'Wählen Sie Konten in Tallyhouse unter Mehr › Einstellungen.',
  unreadable: 'Ihre Daten ließen sich nicht lesen. Öffnen Sie Tallyhouse.',
  hidden: 'Betrag verborgen',
  more: { one: '%{count} weiteres Konto', other: '%{count} weitere Konten' },
};
