import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { CITY_EMERGENCY_NUMBER } from '../../domain/settings';
import { useSettings, useStores } from '../../hooks/useAppContext';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Sheet } from '../overlay/Sheet';
import { LargePhoneNumber } from './LargePhoneNumber';

export function CallSheet(): ReactNode {
  const { t } = useTranslation();
  const { call } = useStores();
  const sheet = useStore(call, (state) => state.sheet);
  const emergencyNumber = useSettings((settings) => settings.emergencyNumber);
  if (sheet === null) return null;

  if (sheet.kind === 'manual') {
    return (
      <Sheet key={sheet.kind} title={t('call.manualTitle')} onDismiss={call.closeSheet}>
        <LargePhoneNumber phone={sheet.phone} tone="primary" />
        <AppText isCentered>{t('call.manualMessage')}</AppText>
        <Button
          icon="call"
          label={t('actions.retry')}
          onPress={() => call.dialPhone(sheet.phone)}
        />
        <Button variant="text" label={t('actions.close')} onPress={call.closeSheet} />
      </Sheet>
    );
  }

  const isCityNumber = emergencyNumber === CITY_EMERGENCY_NUMBER;
  return (
    <Sheet key={sheet.kind} title={t('call.confirmTitle')} onDismiss={call.closeSheet}>
      <LargePhoneNumber phone={emergencyNumber} tone="danger" />
      <AppText isCentered>{t(isCityNumber ? 'call.cityMessage' : 'call.customMessage')}</AppText>
      <Button
        variant="danger"
        icon="call"
        label={t('actions.call')}
        onPress={() => call.dialPhone(emergencyNumber)}
      />
      {!isCityNumber && (
        <Button
          variant="outlined"
          label={t('call.callNumber', { phone: CITY_EMERGENCY_NUMBER })}
          onPress={() => call.dialPhone(CITY_EMERGENCY_NUMBER)}
        />
      )}
      <Button variant="text" label={t('actions.cancel')} onPress={call.closeSheet} />
    </Sheet>
  );
}
