import { StatusBar } from 'expo-status-bar';
import { memo, useLayoutEffect, type ReactNode } from 'react';
import { createStore, useStore } from 'zustand';

type Props = { isGradient: boolean };

const mountedStore = createStore<{ entries: Props[] }>(() => ({ entries: [] }));

/** Returns `isGradient` of the newest `HeaderBackground`, or false when none is mounted. */
export function useIsHeaderGradient(): boolean {
  return useStore(mountedStore, ({ entries }) => entries.at(-1)?.isGradient ?? false);
}

/** Tells the status bar and Quick Exit, which are drawn above every screen, what is behind them. */
export const HeaderBackground = memo(function HeaderBackground({ isGradient }: Props): ReactNode {
  useLayoutEffect(() => {
    const entry = { isGradient };
    const { setState } = mountedStore;
    setState(({ entries }) => ({ entries: [...entries, entry] }));
    return () => setState(({ entries }) => ({ entries: entries.filter((item) => item !== entry) }));
  }, [isGradient]);
  return <StatusBar style={isGradient ? 'light' : 'auto'} />;
});
