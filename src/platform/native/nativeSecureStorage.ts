import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import type { SecureStorage } from '../Platform';

export const nativeSecureStorage: SecureStorage = {
  async getItem(key) {
    const credentials = await getGenericPassword({ service: key });
    return credentials ? credentials.password : null;
  },
  async setItem(key, value) {
    if (!(await setGenericPassword(key, value, { service: key })))
      throw new Error(`setGenericPassword returned false for service '${key}'`);
  },
};
