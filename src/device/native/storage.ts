import type { AsyncStorageStatic } from "@react-native-async-storage/async-storage";

import type { KeyValueStorage } from "../storage";

export function createKeyValueStorage(asyncStorage: AsyncStorageStatic): KeyValueStorage {
  return {
    getItem: (key) => asyncStorage.getItem(key),
    setItem: (key, value) => asyncStorage.setItem(key, value),
    removeItem: (key) => asyncStorage.removeItem(key),
    listKeys: () => asyncStorage.getAllKeys(),
  };
}
