import { useTranslation } from 'react-i18next';

import { useDiscreetMode } from './useAppContext';

export function useAppName(): string {
  const { t } = useTranslation();
  return t(useDiscreetMode() ? 'discreetAppName' : 'appName');
}
