import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RouteError } from '../../api/geoService';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { EmptyState } from '../EmptyState';
import { OfflineNotice } from '../findHelp/OfflineNotice';

type Props = { error: RouteError; onRetry(): void; onBackToList(): void };

export function RouteFailure({ error, onRetry, onBackToList }: Props): ReactNode {
  const { t } = useTranslation(['institution', 'common']);
  const message = t(`route.errors.${error}`);
  if (error === 'no_route' || error === 'outside_coverage') {
    return (
      <EmptyState
        isError
        icon="trail-sign-outline"
        title={t('route.notFoundTitle')}
        message={message}
      />
    );
  }
  return (
    <>
      <OfflineNotice message={message} />
      <ButtonRow>
        <Button variant="tonal" label={t('route.backToList')} onPress={onBackToList} />
        <Button label={t('common:actions.retry')} onPress={onRetry} />
      </ButtonRow>
    </>
  );
}
