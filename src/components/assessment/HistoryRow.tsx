import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Assessment } from '../../domain/assessment';
import { getNewSigns } from '../../domain/assessmentHistory';
import { formatDate, formatTime } from '../../domain/bogotaTime';
import { useLanguage } from '../../hooks/useLanguage';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { AccentBar, Card } from '../Card';
import { IconButton } from '../IconButton';
import { Tag, TagRow } from '../Tag';
import { LevelTag } from './LevelTag';
import { NewSignsText } from './NewSignsText';

type Props = {
  assessment: Assessment;
  previous: Assessment | null;
  onDelete(assessment: Assessment): void;
};

export const HistoryRow = memo(function HistoryRow({
  assessment,
  previous,
  onDelete,
}: Props): ReactNode {
  const { t } = useTranslation('assessment');
  const navigation = useNavigation();
  const { setting, createdAt, signs } = assessment;
  const date = `${formatDate(createdAt, useLanguage())}, ${formatTime(Date.parse(createdAt))}`;
  const newSigns = getNewSigns(assessment, previous);

  return (
    <View>
      <Card
        onPress={() => navigation.navigate('AssessmentResult', { assessment })}
        style={styles.card}
      >
        <AccentBar />
        <View style={styles.content}>
          <View style={styles.heading}>
            <AppText variant="bodyStrong">{t(`settings.${setting}.title`)}</AppText>
            <AppText variant="caption">{date}</AppText>
          </View>
          <TagRow>
            <LevelTag assessment={assessment} />
            {signs.length > 0 && (
              <Tag tone="neutral" label={t('list.signCount', { count: signs.length })} />
            )}
          </TagRow>
          {newSigns.length > 0 && <NewSignsText signs={newSigns} />}
        </View>
      </Card>
      <View style={styles.deleteButton}>
        <IconButton
          variant="plain"
          icon="trash-outline"
          color="textMuted"
          label={t('list.deleteLabel', { date })}
          onPress={() => onDelete(assessment)}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingLeft: spacing.md },
  content: { flex: 1, gap: spacing.sm },
  heading: { gap: spacing.xxs, paddingRight: spacing.xxxl },
  deleteButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
