import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatCalendarDate } from '../../domain/bogotaTime';
import type { RightsTopic } from '../../domain/directory';
import { useLanguage } from '../../hooks/useLanguage';
import { spacing } from '../../theme';
import { Card } from '../Card';
import { Footnote } from '../Footnote';
import { Section } from '../Section';
import { Tag } from '../Tag';

export function TopicSources({ topic }: { topic: RightsTopic }): ReactNode {
  const { t } = useTranslation('rights', { keyPrefix: 'topic' });
  const language = useLanguage();
  if (topic.sources.length === 0) return null;

  const date = topic.sourcesDate && formatCalendarDate(topic.sourcesDate, language);
  return (
    <Section title={t('sources')}>
      <Card style={styles.card}>
        {topic.sources.map((source) => (
          <Footnote key={source} icon="document-text-outline">
            {source}
          </Footnote>
        ))}
        {date ? <Tag tone="neutral" label={t('sourcesDate', { date })} /> : null}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ card: { paddingHorizontal: spacing.md } });
