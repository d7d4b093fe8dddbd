import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EMPTY_FILTER, type InstitutionFilter } from '../../domain/institutionFilter';
import { useSizeClasses } from '../../hooks/useSizeClasses';
import { EmptyState } from '../EmptyState';
import { Notice } from '../Notice';

type Props = { filter: InstitutionFilter; onChangeFilter(filter: InstitutionFilter): void };

export function NoResults({ filter, onChangeFilter }: Props): ReactNode {
  const { t } = useTranslation('findHelp');
  const textKey = filter.isOpenNow ? 'emptyOpenNow' : 'empty';
  const widerFilter = filter.isOpenNow ? { ...filter, isOpenNow: false } : EMPTY_FILTER;
  // On a compact screen, or below a group's advice, artwork would push the action out of view.
  const Message = useSizeClasses().isCompact || filter.groups.length > 0 ? Notice : EmptyState;
  return (
    <Message
      icon={filter.isOpenNow ? 'time-outline' : 'search-outline'}
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`)}
      action={{ label: t(`${textKey}.action`), onPress: () => onChangeFilter(widerFilter) }}
    />
  );
}
