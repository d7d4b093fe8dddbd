import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { InstitutionEntry } from '../../domain/institutionIndex';
import type { OpeningCalendar } from '../../domain/openingHours';
import { makeStyles, radii, spacing } from '../../theme';
import { AppText } from '../AppText';
import { OpeningTag, PurposeLabel } from '../findHelp/InstitutionTags';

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
      <View style={styles.title}>
        <PurposeLabel entry={entry} />
        <AppText variant="heading" role="heading">
          {entry.institution.name}
        </AppText>
        <OpeningTag periods={entry.institution.openingPeriods} calendar={calendar} />
      </View>
      {description && (
        <View style={styles.summary}>
          <AppText color="text">{description}</AppText>
        </View>
      )}
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  title: { gap: spacing.sm, paddingTop: spacing.xs },
  summary: {
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.primaryContainer,
  },
}));
