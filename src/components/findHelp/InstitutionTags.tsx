import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { OpeningPeriod } from '../../domain/directory';
import { getEntryGroups } from '../../domain/institutionFilter';
import type { InstitutionEntry } from '../../domain/institutionIndex';
import { getOpeningStatus, isAlwaysOpen, type OpeningCalendar } from '../../domain/openingHours';
import { Tag } from '../Tag';

const STATUS_TONES = { open: 'success', closed: 'warning', unknown: 'neutral' } as const;

type OpeningTagProps = { periods: OpeningPeriod[] | null; calendar: OpeningCalendar };

export function OpeningTag({ periods, calendar }: OpeningTagProps): ReactNode {
  const { t } = useTranslation('findHelp');
  const { kind } = getOpeningStatus(periods, calendar);
  const label = t(`opening.${isAlwaysOpen(periods) ? 'alwaysOpen' : kind}`);
  return <Tag label={label} tone={STATUS_TONES[kind]} />;
}

export function PurposeTag({ entry }: { entry: InstitutionEntry }): ReactNode {
  const { t } = useTranslation('findHelp');
  const labels = getEntryGroups(entry).map((group) => t(`groups.${group}`));
  return labels.length > 0 && <Tag label={labels.join(' · ')} />;
}
