import type { KeyValueStorage } from '../../src/platform/Platform';

export function createMemoryStorage(values = new Map<string, string>()): KeyValueStorage {
  return {
    getString: (key) => values.get(key),
    setString: (key, value) => void values.set(key, value),
    remove: (key) => void values.delete(key),
    listKeys: () => [...values.keys()],
  };
}
