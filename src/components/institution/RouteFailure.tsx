import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RouteError } from '../../api/geoService';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useSizeClasses } from '../../hooks/useSizeClasses';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { EmptyState } from '../EmptyState';
import { Notice } from '../Notice';

type Props = { error: RouteError; onRetry(): void; onBackToList(): void };

export function RouteFailure({ error, onRetry, onBackToList }: Props): ReactNode {
  const { t } = useTranslation(['institution', 'findHelp', 'common']);
  const { isShort } = useSizeClasses();
  const isNotFound = error === 'no_route' || error === 'outside_coverage';
  const title = t(isNotFound ? 'route.notFoundTitle' : 'findHelp:offlineTitle');
  const message = t(`route.errors.${error}`);
  useAnnouncement(title);

  if (isNotFound) {
    return <EmptyState isError icon="trail-sign-outline" title={title} message={message} />;
  }
  return (
    <>
      {isShort ? (
        <Notice tone="warning" icon="cloud-offline-outline" title={title} message={message} />
      ) : (
        <EmptyState isError icon="cloud-offline-outline" title={title} message={message} />
      )}
      <ButtonRow>
        <Button variant="tonal" label={t('route.backToList')} onPress={onBackToList} />
        <Button label={t('common:actions.retry')} onPress={onRetry} />
      </ButtonRow>
    </>
  );
}
