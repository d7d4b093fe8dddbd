export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface KeyStore {
  /** Resolves to null when no key exists. A rejection is temporary: the key may still exist. */
  readKey(): Promise<string | null>;
  writeKey(encryptionKey: string): Promise<void>;
  deleteKey(): Promise<void>;
}

export interface CryptoService {
  /** Returns a random AES-256 key in hexadecimal. */
  generateKey(): Promise<string>;
  /** Returns the AES-GCM nonce, ciphertext and tag as one base64 string. */
  encryptText(plaintext: string, encryptionKey: string): Promise<string>;
  decryptText(ciphertext: string, encryptionKey: string): Promise<string>;
  /** Returns the SHA-256 digest in hexadecimal. */
  hashText(text: string): Promise<string>;
  generateSalt(): string;
  generateId(): string;
}

export interface StorageServices {
  keyValueStorage: KeyValueStorage;
  keyStore: KeyStore;
  crypto: CryptoService;
}
