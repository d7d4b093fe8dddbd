import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../components/EmptyState';
import { StartupLayout } from '../components/startup/StartupLayout';

export function UnexpectedErrorScreen({ onRetry }: { onRetry(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <StartupLayout>
      <EmptyState
        isError
        isArtworkOptional={false}
        icon="refresh-outline"
        title={t('unexpectedError.title')}
        message={t('unexpectedError.message')}
        action={{ label: t('actions.retry'), onPress: onRetry }}
      />
    </StartupLayout>
  );
}
