import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EMPTY_FILTER, type InstitutionFilter } from '../../domain/institutionFilter';
import { EmptyState } from '../EmptyState';

type Props = { filter: InstitutionFilter; onChangeFilter(filter: InstitutionFilter): void };

export function NoResults({ filter, onChangeFilter }: Props): ReactNode {
  const { t } = useTranslation('findHelp');
  const textKey = filter.isOpenNow ? 'emptyOpenNow' : 'empty';
  const widerFilter = filter.isOpenNow ? { ...filter, isOpenNow: false } : EMPTY_FILTER;
  return (
    <EmptyState
      isArtworkOptional
      icon={filter.isOpenNow ? 'time-outline' : 'search-outline'}
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`)}
      action={{ label: t(`${textKey}.action`), onPress: () => onChangeFilter(widerFilter) }}
    />
  );
}
