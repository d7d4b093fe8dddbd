import { useTranslation } from 'react-i18next';

import { useDiscreetMode } from './useAppContext';

export function useAlertTitle(): string {
  const { t } = useTranslation(['common', 'alert']);
  return t(useDiscreetMode() ? 'alert:discreetTitle' : 'features.alert');
}
