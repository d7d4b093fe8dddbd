import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Assessment, RiskLevel } from '../../domain/assessment';
import type { Tone } from '../../theme';
import type { IconName } from '../Icon';
import { Tag } from '../Tag';

/** Low is never green and has no tick, because it does not mean safe. */
export const LEVEL_STYLES: Record<RiskLevel, { tone: Tone; icon: IconName }> = {
  low: { tone: 'primary', icon: 'information-circle' },
  medium: { tone: 'warning', icon: 'alert-circle' },
  high: { tone: 'danger', icon: 'warning' },
};

export function LevelTag({ assessment }: { assessment: Assessment }): ReactNode {
  const { t } = useTranslation('result');
  const { level, hasUrgentSign } = assessment;
  if (hasUrgentSign && level !== 'high') {
    return <Tag {...LEVEL_STYLES.high} label={t(`urgentLevelLabels.${level}`)} />;
  }
  return <Tag {...LEVEL_STYLES[level]} label={t(`levelLabels.${level}`)} />;
}
