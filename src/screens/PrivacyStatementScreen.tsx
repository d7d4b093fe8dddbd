import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../components/Card';
import { HeroCard } from '../components/HeroCard';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { Section } from '../components/Section';
import { FactRow } from '../components/settings/FactRow';
import type { ScreenProps } from '../navigation/routes';

const SECTIONS = [
  {
    id: 'device',
    facts: [
      { id: 'records', icon: 'lock-closed-outline' },
      { id: 'backup', icon: 'cloud-offline-outline' },
    ],
  },
  {
    id: 'network',
    facts: [
      { id: 'server', icon: 'server-outline' },
      { id: 'map', icon: 'map-outline' },
      { id: 'alert', icon: 'paper-plane-outline' },
    ],
  },
  {
    id: 'traces',
    facts: [
      { id: 'calls', icon: 'call-outline' },
      { id: 'otherApps', icon: 'compass-outline' },
      { id: 'installation', icon: 'apps-outline' },
      { id: 'deletion', icon: 'footsteps-outline' },
    ],
  },
  {
    id: 'limits',
    facts: [
      { id: 'spyware', icon: 'eye-outline' },
      { id: 'reset', icon: 'trash-outline' },
    ],
  },
] as const;

export function PrivacyStatementScreen({ navigation }: ScreenProps<'PrivacyStatement'>): ReactNode {
  const { t } = useTranslation(['privacy', 'common']);
  return (
    <Screen title={t('title')} onBack={navigation.goBack}>
      <HeroCard title={t('headline')} message={t('summary')} />
      {SECTIONS.map((section) => (
        <Section key={section.id} title={t(`sections.${section.id}`)}>
          <Card>
            {section.facts.map(({ id, icon }) => (
              <FactRow
                key={id}
                icon={icon}
                title={t(`facts.${id}.title`)}
                description={t(`facts.${id}.description`)}
              />
            ))}
          </Card>
        </Section>
      ))}
      <Notice
        tone="warning"
        title={t('monitoring.title')}
        message={t('monitoring.message')}
        action={{
          label: t('common:features.safetyPlan'),
          onPress: () => navigation.navigate('SafetyPlan'),
        }}
      />
    </Screen>
  );
}
