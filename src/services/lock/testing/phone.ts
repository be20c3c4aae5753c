// Puts the phone under Jest into the states that tests of the lock start from.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fakeFiles } from '../../files/testing/fakeFileSystem';
import { setPassword } from '../password';

export const PASSWORD = 'café au lait';

/** Drops every file and every setting. The ledger stays, for the next launch to replace. */
export async function resetPhone() {
  fakeFiles.clear();
  await dropDeviceValues();
}

export async function dropDeviceValues() {
  await AsyncStorage.multiRemove((await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('device/')));
}

export function protect(next = PASSWORD, password = '') {
  return setPassword({ password, next, repeated: next });
}
