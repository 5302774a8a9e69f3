/** The part of AsyncStorage that the store uses. `setItem` is all or nothing. */
export interface KeyValueBackend {
  getAllKeys(): Promise<string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

/** Text files outside the database. An interrupted write can truncate one. */
export interface RecoveryFolder {
  list(): Promise<string[]>;
  read(name: string): Promise<string>;
  write(name: string, text: string): Promise<void>;
  remove(name: string): Promise<void>;
}
