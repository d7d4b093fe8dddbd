import type { TFunction } from 'i18next';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AlertFlow } from '../../hooks/useAlertFlow';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Tag } from '../Tag';

function getTagProps(flow: AlertFlow, t: TFunction<'alert'>): ComponentProps<typeof Tag> {
  const { location, isLocating, unavailableReason } = flow;
  if (location?.ageMinutes === 0) {
    return location.errorRadiusM === null
      ? { tone: 'success', icon: 'checkmark-circle', label: t('location.fresh') }
      : { tone: 'warning', icon: 'radio-button-on', label: t('location.approximate') };
  }
  if (isLocating && unavailableReason === null) {
    return { tone: 'primary', icon: 'locate', label: t('location.locating') };
  }
  if (location === null) {
    return { tone: 'neutral', icon: 'remove-circle-outline', label: t('location.none') };
  }
  const { ageMinutes } = location;
  return { tone: 'warning', icon: 'time', label: t('location.lastKnown', { ageMinutes }) };
}

export function LocationTag({ flow }: { flow: AlertFlow }): ReactNode {
  const { t } = useTranslation('alert');
  const tagProps = getTagProps(flow, t);
  useAnnouncement(tagProps.label);
  return <Tag {...tagProps} />;
}
