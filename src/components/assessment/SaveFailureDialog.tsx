import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_SAVED_ASSESSMENTS } from '../../domain/assessment';
import type { SaveFailure } from '../../store/assessmentsStore';
import { Dialog } from '../overlay/Dialog';

type Props = { failure: SaveFailure; onRetry(): void; onReplaceOldest(): void; onDismiss(): void };

const MESSAGE_KEYS = {
  writeFailed: 'assessment:writeFailed',
  unreadable: 'saving.unreadable',
  limitReached: 'saving.limitReached',
} as const;

export function SaveFailureDialog({
  failure,
  onRetry,
  onReplaceOldest,
  onDismiss,
}: Props): ReactNode {
  const { t } = useTranslation(['result', 'assessment', 'common']);
  return (
    <Dialog
      icon="alert-circle-outline"
      tone="warning"
      title={t('saving.failedTitle')}
      message={t(MESSAGE_KEYS[failure], { limit: MAX_SAVED_ASSESSMENTS })}
      actions={[
        failure === 'limitReached'
          ? { variant: 'danger', label: t('saving.replaceOldest'), onPress: onReplaceOldest }
          : { label: t('common:actions.retry'), onPress: onRetry },
      ]}
      dismissLabel={t('leave.stay')}
      onDismiss={onDismiss}
    />
  );
}
