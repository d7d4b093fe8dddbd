import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks/useAppContext';
import type { IconName } from '../Icon';
import { FactRow } from '../settings/FactRow';

const FACT_ICONS = {
  'privacy.device': 'phone-portrait-outline',
  'privacy.institutions': 'eye-off-outline',
  'privacy.traces': 'footsteps-outline',
  'quickExit.button': 'log-out-outline',
  'quickExit.android': 'apps-outline',
  'quickExit.ios': 'phone-portrait-outline',
  'quickExit.resume': 'hand-left-outline',
  'pin.lock': 'lock-closed-outline',
  'pin.call': 'call-outline',
  'pin.recovery': 'key-outline',
} satisfies Record<string, IconName>;

function FactList({ factIds }: { factIds: (keyof typeof FACT_ICONS)[] }): ReactNode {
  const { t } = useTranslation('onboarding');
  return factIds.map((id) => (
    <FactRow
      key={id}
      icon={FACT_ICONS[id]}
      title={t(`${id}.title`)}
      description={t(`${id}.description`)}
    />
  ));
}

export function PrivacyFacts(): ReactNode {
  return <FactList factIds={['privacy.device', 'privacy.institutions', 'privacy.traces']} />;
}

export function QuickExitFacts(): ReactNode {
  const { operatingSystem } = useServices();
  return (
    <FactList factIds={['quickExit.button', `quickExit.${operatingSystem}`, 'quickExit.resume']} />
  );
}

export function PinFacts(): ReactNode {
  return <FactList factIds={['pin.lock', 'pin.call', 'pin.recovery']} />;
}
