import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { useDiscreetMode } from './useAppContext';

/** Translates the texts of Home and the tab bar, which are neutral in discreet mode. */
export function useHomeText(): TFunction<'home', 'standard' | 'discreet'> {
  return useTranslation('home', { keyPrefix: useDiscreetMode() ? 'discreet' : 'standard' }).t;
}
