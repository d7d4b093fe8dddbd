import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useOrigin } from '../../hooks/useOrigin';
import { spacing } from '../../theme';
import { AppText } from '../AppText';

type Props = { resultCount: number; trailing: ReactNode };

export function ResultsSummary({ resultCount, trailing }: Props): ReactNode {
  const { t } = useTranslation('findHelp');
  const origin = useOrigin();
  const countLabel = t('results.count', { count: resultCount });
  useAnnouncement(countLabel);
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText variant="bodyStrong" role="heading">
          {countLabel}
        </AppText>
        <AppText variant="caption">{t(origin ? 'results.byDistance' : 'results.byName')}</AppText>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  text: { flexGrow: 1, paddingLeft: spacing.xs },
});
