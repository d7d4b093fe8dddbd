import { createStore, type StoreApi } from 'zustand/vanilla';

export type ToastStore = StoreApi<{ message: string | null }> & {
  showToast(message: string): void;
  hideToast(): void;
};

export function createToastStore(): ToastStore {
  const store = createStore<{ message: string | null }>(() => ({ message: null }));
  return {
    ...store,
    showToast: (message) => store.setState({ message }),
    hideToast: () => store.setState({ message: null }),
  };
}
