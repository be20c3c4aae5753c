/** A page has no say in the browser's picture of its tab. */
export function hideSwitcherPreview(): () => void {
  return () => undefined;
}
