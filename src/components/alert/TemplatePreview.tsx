import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AlertLocation } from '../../domain/alertLocation';
import { buildAlertMessage } from '../../domain/alertMessage';
import { countSmsSegments } from '../../domain/smsSegments';
import { useCurrentTimeMs } from '../../hooks/useCurrentTime';
import { Footnote } from '../Footnote';
import { Section } from '../Section';
import { Tag } from '../Tag';
import { MessageBubble } from './MessageBubble';

const TIME_REFRESH_INTERVAL_MS = 30_000;
/** Plaza de Bolívar. The editor never reads the device's position. */
const EXAMPLE_LOCATION: AlertLocation = {
  lat: 4.59808,
  lon: -74.07604,
  ageMinutes: 0,
  errorRadiusM: null,
};

export function TemplatePreview({ template }: { template: string }): ReactNode {
  const { t } = useTranslation('alert');
  const nowMs = useCurrentTimeMs(TIME_REFRESH_INTERVAL_MS);
  const message = buildAlertMessage({ template, location: EXAMPLE_LOCATION, nowMs }, t);
  const segmentCount = countSmsSegments(message);
  const segmentTag = (
    <Tag
      tone={segmentCount === 1 ? 'success' : 'warning'}
      icon={segmentCount === 1 ? 'checkmark-circle' : 'chatbubbles'}
      label={t('template.segmentCount', { count: segmentCount })}
    />
  );

  return (
    <Section title={t('template.previewTitle')}>
      <MessageBubble message={message} tag={segmentTag} />
      {segmentCount > 1 && <Footnote icon="wallet-outline">{t('template.segmentNote')}</Footnote>}
      <Footnote icon="location-outline">{t('template.previewNote')}</Footnote>
      <Footnote icon="key-outline">{t('template.codeWordNote')}</Footnote>
    </Section>
  );
}
