import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatCalendarDate } from '../../domain/bogotaTime';
import type { Helpline } from '../../domain/directory';
import { preventWrapping } from '../../domain/lineBreaks';
import { useLanguage } from '../../hooks/useLanguage';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Section } from '../Section';

export function HelplineSources({ helplines }: { helplines: Helpline[] }): ReactNode {
  const { t } = useTranslation('directory');
  const language = useLanguage();
  if (helplines.every(({ source }) => source === null)) return null;

  return (
    <Section title={t('helplines.sources')}>
      <Card>
        {helplines.map(
          ({ id, name, source }) =>
            source && (
              <View key={id} accessible>
                <AppText variant="captionStrong">{name}</AppText>
                <AppText variant="caption">
                  {source.name}
                  {source.date && `, ${preventWrapping(formatCalendarDate(source.date, language))}`}
                </AppText>
              </View>
            ),
        )}
      </Card>
    </Section>
  );
}
