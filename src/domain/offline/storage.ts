/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

/** Android can write an entry of about 2 MB but cannot read it back. */
export const MAX_ENTRY_BYTES = 1_000_000;

/** Returns an upper bound of the UTF-8 size of `text`. */
export function estimateByteCount(text: string): number {
  return text.length + 2 * text.replace(/[ -~]+/g, '').length;
}

/** Every storage key of an account starts with this prefix. */
export function getAccountKeyPrefix(userId: string): string {
  return `account:${userId}:`;
}

export async function listKeysWithPrefix(
  storage: KeyValueStorage,
  prefix: string,
): Promise<string[]> {
  return (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
}
