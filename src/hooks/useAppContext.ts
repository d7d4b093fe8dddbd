import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Settings } from '../domain/settings';
import type { Services } from '../platform/services';
import type { Stores } from '../store/createStores';
import type { SessionState } from '../store/sessionStore';

type AppContextValue = { services: Services; stores: Stores };

export const AppContext = createContext<AppContextValue | null>(null);

function useAppContext(): AppContextValue {
  const context = use(AppContext);
  if (context === null) throw new Error('AppContext has no provider above this component');
  return context;
}

export function useServices(): Services {
  return useAppContext().services;
}

export function useStores(): Stores {
  return useAppContext().stores;
}

export function useSettings<Value>(selector: (settings: Settings) => Value): Value {
  return useStore(useStores().settings, (state) => selector(state.data));
}

export function useSession<Value>(selector: (session: SessionState) => Value): Value {
  return useStore(useStores().session, selector);
}

export function useDiscreetMode(): boolean {
  return useSettings((settings) => settings.discreetMode);
}
