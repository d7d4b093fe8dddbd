import { useTranslation } from 'react-i18next';

import { preventWrapping } from '../domain/lineBreaks';
import { useDiscreetMode, useServices, useStores } from './useAppContext';
import { useEmergencyNumber } from './useEmergencyNumber';

type EmergencyCall = {
  emergencyNumber: string;
  /** Neutral in discreet mode. */
  label: string;
  hint: string;
  /** For a tap. */
  openConfirmSheet(): void;
  /** For a long press. */
  dialImmediately(): void;
};

export function useEmergencyCall(): EmergencyCall {
  const { t } = useTranslation();
  const { call } = useStores();
  const services = useServices();
  const isDiscreet = useDiscreetMode();
  const emergencyNumber = useEmergencyNumber();

  return {
    emergencyNumber,
    label: isDiscreet
      ? t('actions.call')
      : t('call.buttonLabel', { phone: preventWrapping(emergencyNumber) }),
    hint: t('call.longPressHint'),
    openConfirmSheet: call.openConfirmSheet,
    dialImmediately() {
      call.dialPhone(emergencyNumber);
      services.playHapticImpact();
    },
  };
}
