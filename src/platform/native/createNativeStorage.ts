import { createMMKV } from 'react-native-mmkv';
import type { KeyValueStorage } from '../Platform';

export function createNativeStorage(): KeyValueStorage {
  // By default MMKV discards the whole file after a checksum or length error.
  const mmkv = createMMKV({ id: 'device-store', recoveryStrategy: 'recover-on-error' });
  return {
    getString: (key) => mmkv.getString(key),
    setString: (key, value) => mmkv.set(key, value),
    remove(key) {
      // MMKV returns false both for a missing key and for a failed write.
      if (!mmkv.remove(key) && mmkv.contains(key)) throw new Error(`MMKV failed to remove key '${key}'`);
    },
    listKeys: () => mmkv.getAllKeys(),
  };
}
