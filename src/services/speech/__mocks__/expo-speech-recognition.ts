// Stands in for the native module under Jest. A test plays the recogniser's events through `emit`.
import { jest } from '@jest/globals';

type Listener = (event: unknown) => void;

const listeners = new Set<[string, Listener]>();

export const ExpoSpeechRecognitionModule = {
  isRecognitionAvailable: jest.fn(() => true),
  supportsOnDeviceRecognition: jest.fn(() => true),
  getSupportedLocales: jest.fn(async () => ({ locales: ['en-GB', 'en-US'], installedLocales: ['en-US'] })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestMicrophonePermissionsAsync: jest.fn(async () => ({ granted: true })),
  start: jest.fn(),
  stop: jest.fn(),
  abort: jest.fn(),
  addListener(...entry: [string, Listener]): { remove: () => void } {
    listeners.add(entry);
    return { remove: () => listeners.delete(entry) };
  },
  emit(name: string, event: unknown = null): void {
    for (const [wanted, listener] of listeners) if (wanted === name) listener(event);
  },
};
