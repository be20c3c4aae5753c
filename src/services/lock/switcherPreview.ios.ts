// The app's picture in the app switcher of iOS.
import { disableAppSwitcherProtectionAsync, enableAppSwitcherProtectionAsync } from 'expo-screen-capture';

const FULL_BLUR = 1;

export function hideSwitcherPreview(): () => void {
  void enableAppSwitcherProtectionAsync(FULL_BLUR);
  return () => void disableAppSwitcherProtectionAsync();
}
