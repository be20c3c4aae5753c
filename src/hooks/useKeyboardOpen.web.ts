/** A browser makes room for its keyboard by itself, and reports none. */
export function useKeyboardOpen(): boolean {
  return false;
}
