import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Institution } from '../../domain/directory';
import { AppText } from '../AppText';

/** The menu option and the extension to dial once the switchboard answers. */
export function DialingInstructions({ institution }: { institution: Institution }): ReactNode {
  const { t } = useTranslation('findHelp');
  const { phone, phoneMenuOption: option, phoneExtension: extension } = institution;
  const steps = [
    option && t('dialing.option', { option }),
    extension && t('dialing.extension', { extension }),
  ].filter(Boolean);
  if (!phone || steps.length === 0) return null;
  return <AppText variant="caption">{t('dialing.steps', { steps: steps.join(', ') })}</AppText>;
}
