// The app's picture in Android's app switcher. The one flag that hides it also forbids screenshots.
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';

/** Both calls reject only when the window is gone, and a new window mounts the app anew. */
const ignore = (): void => undefined;

/** Hides it until the returned function is called. */
export function hideSwitcherPreview(): () => void {
  preventScreenCaptureAsync().catch(ignore);
  return () => void allowScreenCaptureAsync().catch(ignore);
}
