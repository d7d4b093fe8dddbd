import { useTranslation } from 'react-i18next';

import type { Settings } from '../domain/settings';
import { useStores } from './useAppContext';

type SaveSettings = (changes: Partial<Settings>) => Promise<void>;

/** When the write fails, the settings stay unchanged and a toast says so. */
export function useSaveSettings(): SaveSettings {
  const { t } = useTranslation();
  const { settings, toast } = useStores();
  return async (changes) => {
    if (!(await settings.saveSettings(changes))) toast.showToast(t('storage.saveFailed'));
  };
}

/** When the write fails, `changes` still apply until the app closes, and a toast says so. */
export function useSaveSettingsBestEffort(): SaveSettings {
  const { t } = useTranslation('settings');
  const { settings, toast } = useStores();
  return async (changes) => {
    const isSaved = await settings.updateBestEffort((current) => ({ ...current, ...changes }));
    if (!isSaved) toast.showToast(t('appliedWithoutSaving'));
  };
}
