import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Footnote } from '../Footnote';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { Section } from '../Section';

const AGREEMENTS = [
  { key: 'response', icon: 'call-outline' },
  { key: 'codeWord', icon: 'key-outline' },
  { key: 'neighbors', icon: 'home-outline' },
  { key: 'secrecy', icon: 'lock-closed-outline' },
] as const;

export function AgreementsSection(): ReactNode {
  const { t } = useTranslation('contacts', { keyPrefix: 'agreements' });
  return (
    <Section title={t('title')}>
      <ListGroup>
        {AGREEMENTS.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            tone="neutral"
            title={t(`${key}.title`)}
            description={t(`${key}.description`)}
          />
        ))}
      </ListGroup>
      <Footnote icon="people-outline">{t('groupNote')}</Footnote>
    </Section>
  );
}
