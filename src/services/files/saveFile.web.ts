// Saves a file as a download.

/** The browser reads the address some time after the click. */
const KEEP_ADDRESS_MS = 60_000;

export async function saveFile(name: string, mime: string, text: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], { type: mime }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_ADDRESS_MS);
}
