// The phone's speech recogniser: where it would work, and one utterance from it.
import { getLocales } from 'expo-localization';
import { ExpoSpeechRecognitionModule as speech, type ExpoSpeechRecognitionErrorCode } from 'expo-speech-recognition';
import { Platform } from 'react-native';

export interface Recogniser {
  readonly language: string;
  readonly locale: string;
  /** No audio leaves the phone. */
  readonly onDevice: boolean;
}

export type SpeechFailure = 'denied' | 'offline' | 'microphone' | 'language' | 'unavailable';

/** The transcript is empty where nothing was recognised. */
export type Utterance = { readonly transcript: string } | { readonly failure: SpeechFailure };

const SILENCES: readonly ExpoSpeechRecognitionErrorCode[] = ['no-speech', 'speech-timeout', 'aborted'];
const FAILURES: Partial<Record<ExpoSpeechRecognitionErrorCode, SpeechFailure>> = {
  'not-allowed': 'denied',
  network: 'offline',
  'audio-capture': 'microphone',
  interrupted: 'microphone',
  busy: 'microphone',
  'language-not-supported': 'language',
};

/** One that works on the device where there is one, and undefined where there is none at all. */
export async function findRecogniser(): Promise<Recogniser | undefined> {
  const [{ languageCode, regionCode }] = getLocales();
  const language = languageCode ?? 'en';
  const own = regionCode ? `${language}-${regionCode}` : language;
  const closest = (locales: readonly string[] = []): string | undefined =>
    [own, `${language}-${language.toUpperCase()}`, `${language}-US`].find((each) => locales.includes(each)) ??
    locales.find((each) => each.startsWith(`${language}-`));

  const known = await speech.getSupportedLocales({}).catch(() => undefined);
  const installed = speech.supportsOnDeviceRecognition() && closest(known?.installedLocales);
  // iOS vouches only for the phone's own locale, and for another it may send the audio away unasked.
  if (installed && (installed === own || Platform.OS === 'android'))
    return { language, locale: installed, onDevice: true };
  if (!speech.isRecognitionAvailable()) return undefined;
  return { language, locale: closest(known?.locales) ?? own, onDevice: false };
}

/** Asks for what the recogniser needs: on iOS, Apple's service takes a second permission. */
export async function mayListen({ onDevice }: Recogniser): Promise<boolean> {
  const { granted } = await (onDevice ? speech.requestMicrophonePermissionsAsync() : speech.requestPermissionsAsync());
  return granted;
}

/** Resolves once the speaker has finished. `onWords` gets what has been understood so far. */
export async function listen({ locale, onDevice }: Recogniser, onWords: (words: string) => void): Promise<Utterance> {
  let settled = '';
  let transcript = '';
  let failure: SpeechFailure | undefined;
  const subscriptions = [
    speech.addListener('result', ({ isFinal, results: [best] }) => {
      if (!best?.transcript.trim()) return;
      transcript = `${settled} ${best.transcript.trim()}`.trim();
      if (isFinal) settled = transcript;
      onWords(transcript);
    }),
    speech.addListener('error', ({ error }) => {
      if (!SILENCES.includes(error)) failure ??= FAILURES[error] ?? 'unavailable';
    }),
  ];
  try {
    // `end` comes last, except where iOS cannot create a recogniser at all.
    await new Promise((resolve) => {
      subscriptions.push(
        speech.addListener('end', resolve),
        speech.addListener('error', ({ error }) => error === 'not-allowed' && resolve(null)),
      );
      speech.start({ lang: locale, requiresOnDeviceRecognition: onDevice, interimResults: true, maxAlternatives: 1 });
    });
    return failure && !settled ? { failure } : { transcript };
  } finally {
    for (const subscription of subscriptions) subscription.remove();
  }
}

/** Ends the utterance with what has been said. */
export function finishListening(): void {
  speech.stop();
}

export function abandonListening(): void {
  speech.abort();
}
