import type { AlertStatus } from '../../domain/alertEvent';
import type { Tone } from '../../theme';
import type { IconName } from '../Icon';

/** Only `sent` looks like a success. */
export const STATUS_APPEARANCE: Record<AlertStatus, { icon: IconName; tone: Tone }> = {
  composed: { icon: 'chatbubble-ellipses-outline', tone: 'primary' },
  sent: { icon: 'checkmark-circle-outline', tone: 'success' },
  cancelled: { icon: 'close-circle-outline', tone: 'neutral' },
  failed: { icon: 'alert-circle-outline', tone: 'warning' },
};
