import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AlertFlow } from '../../hooks/useAlertFlow';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDiscreetMode } from '../../hooks/useAppContext';
import { Button } from '../Button';
import { EmergencyCallButton } from '../call/EmergencyCallButton';

export function AlertFooter({ flow }: { flow: AlertFlow }): ReactNode {
  const { t } = useTranslation('alert');
  const sendLabel = t(useDiscreetMode() ? 'discreetSend' : 'send');
  const isWaiting = flow.phase === 'waitingForLocation' && flow.isLocating;
  useAnnouncement(isWaiting ? `${t('waitingForLocation')} ${t('sendWithoutWaiting')}` : null);

  return (
    <>
      {/* Above Send, so that a double tap on Send does not drop the location. */}
      {isWaiting && (
        <Button
          icon="paper-plane"
          label={t('sendWithoutWaiting')}
          onPress={flow.skipLocationWait}
        />
      )}
      {flow.report === null ? (
        <Button
          variant={isWaiting ? 'tonal' : 'primary'}
          icon="paper-plane"
          label={isWaiting ? t('waitingForLocation') : sendLabel}
          isBusy={flow.phase !== 'idle'}
          onPress={flow.sendToAll}
        />
      ) : (
        <EmergencyCallButton />
      )}
    </>
  );
}
