import AsyncStorage from "@react-native-async-storage/async-storage";
import type { KeyValueStorage } from "./KeyValueStorage";

export const phoneStorage: KeyValueStorage = {
  listKeys: () => AsyncStorage.getAllKeys(),
  async getMany(keys) {
    const textsByKey = new Map(
      keys.length > 0 ? await AsyncStorage.multiGet(keys) : [],
    );
    return keys.map((key) => textsByKey.get(key) ?? undefined);
  },
  setMany: (rows) => AsyncStorage.multiSet(rows),
  removeMany: (keys) => AsyncStorage.multiRemove(keys),
};
