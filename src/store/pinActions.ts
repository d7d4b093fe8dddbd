import {
  createLockout,
  getRemainingLockoutMs,
  isClockBeforeLockout,
  NO_LOCKOUT,
} from '../domain/lockout';
import type { CryptoService } from '../platform/storageServices';
import { hashPin } from './pinHash';
import type { SettingsStore } from './settingsStore';

export type PinActions = {
  /** Resolves after the attempt is stored. During a lockout it refuses `pin` without counting it. */
  verifyPin(pin: string): Promise<boolean>;
  /** Resolves to whether `pin` was stored. Otherwise the previous PIN, or none, stays in force. */
  savePin(pin: string): Promise<boolean>;
  removePin(): Promise<boolean>;
  /** Restarts the wait if the clock was set back, which would otherwise extend it without limit. */
  alignLockoutWithClock(): Promise<void>;
};

export function createPinActions(settings: SettingsStore, crypto: CryptoService): PinActions {
  return {
    async verifyPin(pin) {
      const { data } = settings.getState();
      if (data.pinSalt === null || getRemainingLockoutMs(data, Date.now()) > 0) return false;
      const isCorrect = (await hashPin(crypto, pin, data.pinSalt)) === data.pinHash;
      // Best effort: a full disk must neither allow unlimited attempts nor refuse the correct PIN.
      await settings.updateBestEffort((current) => ({
        ...current,
        ...(isCorrect ? NO_LOCKOUT : createLockout(current.failedAttempts + 1, Date.now())),
      }));
      return isCorrect;
    },

    async savePin(pin) {
      const pinSalt = crypto.generateSalt();
      const pinHash = await hashPin(crypto, pin, pinSalt);
      return settings.saveSettings({ ...NO_LOCKOUT, pinHash, pinSalt });
    },

    removePin: () =>
      settings.saveSettings({ pinHash: null, pinSalt: null, alertOnLockScreen: false }),

    async alignLockoutWithClock() {
      if (!isClockBeforeLockout(settings.getState().data, Date.now())) return;
      await settings.updateBestEffort((current) => ({
        ...current,
        ...createLockout(current.failedAttempts, Date.now()),
      }));
    },
  };
}
