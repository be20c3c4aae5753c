import type { German } from '../keys';

export const voice: German['voice'] = {
  start: 'Spracheingabe',
  stop: 'Aufnahme beenden',
  listening: 'Nennen Sie jetzt Betrag, Kategorie und Notiz.',
  consentTitle: 'Sprachdienst verwenden?',
  consentBody:
    'Dieses Gerät kann Ihre Sprache nicht selbst erkennen. Das Gesagte ginge daher an seinen Sprachdienst, meist den von Google oder Apple. Sonst wird nichts aus Ihrem Haushaltsbuch gesendet.',
  consent: 'Verwenden',
  nothing: 'Leider nicht verstanden.',
  takenAs: 'Sie haben eine andere Währung genannt. Dieser Betrag ist in %{code}.',
  failures: {
    denied:
      'Die Spracheingabe braucht Zugriff auf Mikrofon und Spracherkennung. Erlauben Sie ihn in den Geräteeinstellungen oder tippen Sie.',
    offline: 'Der Sprachdienst ist nicht erreichbar. Tippen geht weiterhin.',
    microphone: 'Das Mikrofon ist belegt oder fehlt. Tippen geht weiterhin.',
    language: 'Dieses Gerät erkennt Ihre Sprache nicht. Tippen geht weiterhin.',
    unavailable: 'Spracherkennung ist hier nicht verfügbar. Tippen geht weiterhin.',
  },
};
