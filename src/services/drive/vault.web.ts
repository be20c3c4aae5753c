// A browser has no secure store, so its token lasts only as long as the page.
let kept: string | null = null;

export const vault = {
  read: async (): Promise<string | null> => kept,
  write: async (text: string): Promise<void> => void (kept = text),
  clear: async (): Promise<void> => void (kept = null),
};
