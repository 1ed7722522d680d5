export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface SecurityService {
  /** Encrypted storage. A key holds only letters, digits, `.`, `-` and `_`. */
  secureStore: KeyValueStore;
}
