import AsyncStorage from '@react-native-async-storage/async-storage';
import { toByteArray } from 'base64-js';
import * as Crypto from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { v4 as generateUuid } from 'uuid';

import type { CryptoService, KeyStore, StorageServices } from '../storageServices';

const KEY_NAME = 'encryptionKey';
// The default class would copy the key into iOS backups.
const KEY_OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

const keyStore: KeyStore = {
  readKey: () => SecureStore.getItemAsync(KEY_NAME, KEY_OPTIONS),
  writeKey: (encryptionKey) => SecureStore.setItemAsync(KEY_NAME, encryptionKey, KEY_OPTIONS),
  deleteKey: () => SecureStore.deleteItemAsync(KEY_NAME, KEY_OPTIONS),
};

const crypto: CryptoService = {
  async generateKey() {
    const key = await Crypto.AESEncryptionKey.generate(Crypto.AESKeySize.AES256);
    return key.encoded('hex');
  },
  async encryptText(plaintext, encryptionKey) {
    const key = await Crypto.AESEncryptionKey.import(encryptionKey, 'hex');
    const sealedData = await Crypto.aesEncryptAsync(new TextEncoder().encode(plaintext), key);
    return sealedData.combined('base64');
  },
  async decryptText(ciphertext, encryptionKey) {
    const key = await Crypto.AESEncryptionKey.import(encryptionKey, 'hex');
    // On Android, `fromCombined` throws when given a base64 string.
    const sealedData = Crypto.AESSealedData.fromCombined(toByteArray(ciphertext));
    const bytes = await Crypto.aesDecryptAsync(sealedData, key);
    // Before Android 10, `bytes` can end with `tagSize` zero bytes.
    const { combinedSize, ivSize, tagSize } = sealedData;
    return new TextDecoder().decode(bytes.slice(0, combinedSize - ivSize - tagSize));
  },
  hashText: (text) => Crypto.digestStringAsync(Crypto.CryptoDigestAlgorithm.SHA256, text),
  generateSalt: () => Crypto.randomUUID(),
  generateId: () => generateUuid(),
};

export const storageServices: StorageServices = { keyValueStorage: AsyncStorage, keyStore, crypto };
