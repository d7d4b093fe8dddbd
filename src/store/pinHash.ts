import type { CryptoService } from '../platform/storageServices';

/**
 * One SHA-256 round. No affordable work factor protects 4 to 6 digits from offline guessing, so the
 * hash is stored inside the encrypted settings and the lockout limits guessing on the keypad.
 */
export function hashPin(crypto: CryptoService, pin: string, pinSalt: string): Promise<string> {
  return crypto.hashText(`${pinSalt}:${pin}`);
}
