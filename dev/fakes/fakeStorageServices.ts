import { gcm } from '@noble/ciphers/aes.js';
import { managedNonce } from '@noble/ciphers/utils.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, randomBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { fromByteArray, toByteArray } from 'base64-js';
import { v4 as generateUuid } from 'uuid';

import type { CryptoService, StorageServices } from '../../src/platform/storageServices';
import type { FakeDevice } from './fakeDevice';
import { createPendingPromise } from './pendingPromise';

type StorageState = {
  storedValues: Record<string, string>;
  encryptionKey: string | null;
  storageFault: 'hangs' | 'writeFails' | 'removeFails' | 'keyStoreFails' | null;
};

export const INITIAL_STORAGE_STATE: StorageState = {
  storedValues: {},
  encryptionKey: null,
  storageFault: null,
};

const createCipher = managedNonce(gcm);

const crypto: CryptoService = {
  generateKey: async () => bytesToHex(randomBytes(32)),
  encryptText: async (plaintext, key) =>
    fromByteArray(createCipher(hexToBytes(key)).encrypt(utf8ToBytes(plaintext))),
  decryptText: async (ciphertext, key) =>
    new TextDecoder().decode(createCipher(hexToBytes(key)).decrypt(toByteArray(ciphertext))),
  hashText: async (text) => bytesToHex(sha256(utf8ToBytes(text))),
  generateSalt: () => generateUuid(),
  generateId: () => generateUuid(),
};

export function createFakeStorageServices(device: FakeDevice): StorageServices {
  function throwOnFault(fault: StorageState['storageFault']): void {
    if (device.getState().storageFault === fault) throw new Error(`storageFault is ${fault}`);
  }

  async function replaceKey(encryptionKey: string | null): Promise<void> {
    throwOnFault('keyStoreFails');
    device.setState({ encryptionKey });
  }

  return {
    crypto,
    keyStore: {
      async readKey() {
        throwOnFault('keyStoreFails');
        return device.getState().encryptionKey;
      },
      writeKey: replaceKey,
      deleteKey: () => replaceKey(null),
    },
    keyValueStorage: {
      async getItem(key) {
        if (device.getState().storageFault === 'hangs') return createPendingPromise();
        return device.getState().storedValues[key] ?? null;
      },
      getAllKeys: async () => Object.keys(device.getState().storedValues),
      async setItem(key, value) {
        throwOnFault('writeFails');
        device.setState(({ storedValues }) => ({
          storedValues: { ...storedValues, [key]: value },
        }));
      },
      async removeItem(key) {
        throwOnFault('removeFails');
        const storedValues = { ...device.getState().storedValues };
        delete storedValues[key];
        device.setState({ storedValues });
      },
    },
  };
}
