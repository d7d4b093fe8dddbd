import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RightsTopic } from '../../domain/directory';
import { getReadingTimeMin } from '../../domain/rightsTopic';
import { makeStyles, radii, sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { getTopicIcon } from './rightsIcons';

export function TopicHeader({ topic }: { topic: RightsTopic }): ReactNode {
  const { t } = useTranslation('rights', { keyPrefix: 'topic' });
  const styles = useStyles();
  return (
    <>
      <View style={styles.title}>
        <AppText variant="title" role="heading">
          {topic.title}
        </AppText>
        <View style={styles.row}>
          <Icon name="time-outline" size={sizes.iconSmall} color="textMuted" />
          <AppText variant="caption" style={styles.label}>
            {t('readingTime', { minutes: getReadingTimeMin(topic.body) })}
          </AppText>
        </View>
      </View>
      {topic.summary ? (
        <View style={styles.summary}>
          <View style={styles.row}>
            <Icon name={getTopicIcon(topic)} size={20} />
            <AppText variant="bodyStrong" color="primary" style={styles.label}>
              {t('summary')}
            </AppText>
          </View>
          <AppText color="text">{topic.summary}</AppText>
        </View>
      ) : null}
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  title: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flex: 1 },
  summary: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.primaryContainer,
  },
}));
