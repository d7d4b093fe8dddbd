import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { OpeningPeriod } from '../../domain/directory';
import { getEntryGroups } from '../../domain/institutionFilter';
import type { InstitutionEntry } from '../../domain/institutionIndex';
import { getOpeningStatus, isAlwaysOpen, type OpeningCalendar } from '../../domain/openingHours';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Tag } from '../Tag';
import { getHelpGroupIcon } from './helpGroupIcons';

const STATUS_TONES = { open: 'success', closed: 'warning', unknown: 'neutral' } as const;

type OpeningTagProps = { periods: OpeningPeriod[] | null; calendar: OpeningCalendar };

export function OpeningTag({ periods, calendar }: OpeningTagProps): ReactNode {
  const { t } = useTranslation('findHelp');
  const { kind } = getOpeningStatus(periods, calendar);
  const label = t(`opening.${isAlwaysOpen(periods) ? 'alwaysOpen' : kind}`);
  return <Tag label={label} tone={STATUS_TONES[kind]} />;
}

/** Its icon is the one on the institution's map pin. */
export function PurposeLabel({ entry }: { entry: InstitutionEntry }): ReactNode {
  const { t } = useTranslation('findHelp');
  const groups = getEntryGroups(entry);
  if (groups.length === 0) return null;
  return (
    <View style={styles.purposeRow}>
      <Icon name={getHelpGroupIcon(groups[0])} size={14} />
      <AppText variant="tag" color="primary" style={styles.purposeText}>
        {groups.map((group) => t(`groups.${group}`)).join(' · ')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  purposeRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  purposeText: { flexShrink: 1 },
});
