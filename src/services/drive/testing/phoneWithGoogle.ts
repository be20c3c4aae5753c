// Gives a test file a build with a client id, a secure store, and a new Google stand-in for each test. Import it first.
import { runInThisContext } from 'node:vm';
import { GoogleStandIn } from './standIn';

process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID = 'android-client';
process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID = 'ios-client';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => void items.set(key, value),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});
jest.mock('expo-crypto', () => {
  const { createHash, randomFillSync } = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    getRandomValues: randomFillSync,
    digestStringAsync: async (_, text, options) => createHash('sha256').update(text).digest(options.encoding),
  };
});
jest.mock('expo-web-browser', () => ({
  openAuthSessionAsync: jest.fn(async (url) => {
    const { headers } = await fetch(url, { redirect: 'manual' });
    return { type: 'success', url: headers.get('Location') };
  }),
}));

/** The preset puts a mock of the phone's `fetch` in place of Node's. */
const nodeFetch: typeof fetch = runInThisContext('fetch');

export let google: GoogleStandIn;

export function goOffline() {
  globalThis.fetch = () => Promise.reject(new Error('fetch failed: Unable to resolve host'));
}

beforeEach(async () => {
  google = await new GoogleStandIn().start();
  globalThis.fetch = (url, init) => nodeFetch(google.addressFor(String(url)), init);
});

afterEach(() => google.stop());
