import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { CITY_EMERGENCY_NUMBER } from '../../domain/settings';
import { useStores } from '../../hooks/useAppContext';
import { useEmergencyNumber } from '../../hooks/useEmergencyNumber';
import { usePreviousFrameValue } from '../../hooks/usePreviousFrameValue';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Sheet } from '../overlay/Sheet';
import { LargePhoneNumber } from './LargePhoneNumber';

function useIsConfirming(): boolean {
  return useStore(useStores().call, (state) => state.sheet?.kind === 'confirm');
}

/** Disabled while the sheet waits off screen, where a keyboard could still reach them. */
function ConfirmButtons(): ReactNode {
  const { t } = useTranslation();
  const { dialPhone, closeSheet } = useStores().call;
  const emergencyNumber = useEmergencyNumber();
  const isOpen = useIsConfirming();
  return (
    <>
      <Button
        isDisabled={!isOpen}
        variant="danger"
        icon="call"
        label={t('actions.call')}
        onPress={() => dialPhone(emergencyNumber)}
      />
      {emergencyNumber !== CITY_EMERGENCY_NUMBER && (
        <Button
          isDisabled={!isOpen}
          variant="outlined"
          label={t('call.callNumber', { phone: CITY_EMERGENCY_NUMBER })}
          onPress={() => dialPhone(CITY_EMERGENCY_NUMBER)}
        />
      )}
      <Button
        isDisabled={!isOpen}
        variant="text"
        label={t('actions.cancel')}
        onPress={closeSheet}
      />
    </>
  );
}

function ConfirmMessage(): ReactNode {
  const { t } = useTranslation();
  const emergencyNumber = useEmergencyNumber();
  const isCityNumber = emergencyNumber === CITY_EMERGENCY_NUMBER;
  return (
    <>
      <LargePhoneNumber phone={emergencyNumber} tone="danger" />
      <AppText isCentered>{t(isCityNumber ? 'call.cityMessage' : 'call.customMessage')}</AppText>
    </>
  );
}

function ConfirmSheet({ isOpen }: { isOpen: boolean }): ReactNode {
  const { t } = useTranslation();
  const { closeSheet } = useStores().call;
  return (
    <Sheet
      isOpen={isOpen}
      title={t('call.confirmTitle')}
      footer={<ConfirmButtons />}
      onDismiss={closeSheet}
    >
      <ConfirmMessage />
    </Sheet>
  );
}

function ManualDialSheet({ phone }: { phone: string }): ReactNode {
  const { t } = useTranslation();
  const { dialPhone, closeSheet } = useStores().call;
  const footer = (
    <>
      <Button icon="call" label={t('actions.retry')} onPress={() => dialPhone(phone)} />
      <Button variant="text" label={t('actions.close')} onPress={closeSheet} />
    </>
  );
  return (
    <Sheet title={t('call.manualTitle')} footer={footer} onDismiss={closeSheet}>
      <LargePhoneNumber phone={phone} tone="primary" />
      <AppText isCentered>{t('call.manualMessage')}</AppText>
    </Sheet>
  );
}

export function CallSheet(): ReactNode {
  const sheet = useStore(useStores().call, (state) => state.sheet);
  const isConfirming = useIsConfirming();
  // Mounting and measuring a sheet takes several frames, so it happens just after start-up.
  const isPreloaded = usePreviousFrameValue(true, false);
  return (
    <>
      {(isPreloaded || isConfirming) && <ConfirmSheet isOpen={isConfirming} />}
      {sheet?.kind === 'manual' && <ManualDialSheet phone={sheet.phone} />}
    </>
  );
}
