// The calls of expo-linking that the app makes. As on a phone, the last link is kept until it is cleared.
const listeners = new Set<(event: { url: string }) => void>();
let last: string | null = null;

export const fakeLinking = {
  getLinkingURL: () => last,
  clearInitialURL: () => (last = null),
  addEventListener(_: 'url', listener: (event: { url: string }) => void) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};

export function sendLink(url: string) {
  last = url;
  listeners.forEach((listener) => listener({ url }));
}
