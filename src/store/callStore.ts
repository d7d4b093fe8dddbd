import { createStore, type StoreApi } from 'zustand/vanilla';

import { buildDialUrl } from '../domain/dialUrl';
import { CITY_EMERGENCY_NUMBER } from '../domain/settings';
import type { LinkingService } from '../platform/services';

/** `manual` shows `phone` in large text after the dialler did not open. */
export type CallSheet = { kind: 'confirm' } | { kind: 'manual'; phone: string };

export type CallStore = StoreApi<{ sheet: CallSheet | null }> & {
  openConfirmSheet(): void;
  closeSheet(): void;
  /** Closes a `manual` sheet, unless it shows the city's emergency number. */
  hidePrivateNumber(): void;
  /** `phone` may be formatted; it is shown as given if the dialler does not open. */
  dialPhone(phone: string): void;
};

/** Depends on no stored data, so calls work while storage is loading or broken. */
export function createCallStore(linking: LinkingService): CallStore {
  const store = createStore<{ sheet: CallSheet | null }>(() => ({ sheet: null }));
  const closeSheet = (): void => store.setState({ sheet: null });

  return {
    ...store,
    closeSheet,
    hidePrivateNumber() {
      const { sheet } = store.getState();
      if (sheet?.kind === 'manual' && sheet.phone !== CITY_EMERGENCY_NUMBER) closeSheet();
    },
    openConfirmSheet: () => store.setState({ sheet: { kind: 'confirm' } }),
    dialPhone(phone) {
      // `canOpenURL` is unreliable for `tel:` on both platforms, so the call is always attempted.
      linking
        .openUrl(buildDialUrl(phone))
        .catch(() => store.setState({ sheet: { kind: 'manual', phone } }));
      closeSheet();
    },
  };
}
