import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatCalendarDate } from '../../domain/bogotaTime';
import type { Helpline } from '../../domain/directory';
import { useLanguage } from '../../hooks/useLanguage';
import { Footnote } from '../Footnote';
import { Section } from '../Section';

export function HelplineSources({ helplines }: { helplines: Helpline[] }): ReactNode {
  const { t } = useTranslation('directory');
  const language = useLanguage();
  if (helplines.every(({ source }) => source === null)) return null;

  return (
    <Section title={t('helplines.sources')}>
      {helplines.map(
        ({ id, name, source }) =>
          source && (
            <Footnote key={id} icon="document-text-outline">
              {name}: {source.name}
              {source.date && `, ${formatCalendarDate(source.date, language)}`}
            </Footnote>
          ),
      )}
    </Section>
  );
}
