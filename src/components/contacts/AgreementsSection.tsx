import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../Card';
import { Footnote } from '../Footnote';
import { Section } from '../Section';
import { FactRow } from '../settings/FactRow';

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
      <Card>
        {AGREEMENTS.map(({ key, icon }) => (
          <FactRow
            key={key}
            icon={icon}
            title={t(`${key}.title`)}
            description={t(`${key}.description`)}
          />
        ))}
      </Card>
      <Footnote icon="people-outline">{t('groupNote')}</Footnote>
    </Section>
  );
}
