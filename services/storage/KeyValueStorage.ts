/** Operations take effect in call order. */
export interface KeyValueStorage {
  listKeys: () => Promise<readonly string[]>;
  /** In the order of `keys`. */
  getMany: (keys: string[]) => Promise<(string | undefined)[]>;
  setMany: (rows: [key: string, text: string][]) => Promise<void>;
  removeMany: (keys: string[]) => Promise<void>;
}
