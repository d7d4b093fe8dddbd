import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getEntryGroups } from '../../domain/institutionFilter';
import type { InstitutionEntry } from '../../domain/institutionIndex';
import type { OpeningCalendar } from '../../domain/openingHours';
import { makeStyles, radii, spacing } from '../../theme';
import { AppText } from '../AppText';
import { getHelpGroupIcon } from '../findHelp/helpGroupIcons';
import { OpeningTag, PurposeTag } from '../findHelp/InstitutionTags';
import { IconBadge } from '../IconBadge';
import { TagRow } from '../Tag';

type Props = { entry: InstitutionEntry; calendar: OpeningCalendar };

/** A category that this release does not know is described by the institution's first purpose. */
function useDescription({ category, institution }: InstitutionEntry): string | undefined {
  const { t } = useTranslation('institution');
  const descriptions = new Map(Object.entries(t('categories', { returnObjects: true })));
  const [purpose] = institution.purposes;
  return descriptions.get(category ?? '') ?? (purpose && t(`purposes.${purpose}`));
}

export function InstitutionHeading({ entry, calendar }: Props): ReactNode {
  const styles = useStyles();
  const description = useDescription(entry);
  return (
    <>
      <AppText variant="title" role="heading">
        {entry.institution.name}
      </AppText>
      <TagRow>
        <OpeningTag periods={entry.institution.openingPeriods} calendar={calendar} />
        <PurposeTag entry={entry} />
      </TagRow>
      {description && (
        <View style={styles.summary}>
          <IconBadge tone="gradient" icon={getHelpGroupIcon(getEntryGroups(entry)[0])} />
          <AppText color="text" style={styles.description}>
            {description}
          </AppText>
        </View>
      )}
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  summary: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.primaryContainer,
  },
  description: { flex: 1, alignSelf: 'center' },
}));
