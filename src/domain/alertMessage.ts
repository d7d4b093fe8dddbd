import type { TFunction } from 'i18next';

import type { AlertLocation } from './alertLocation';
import { formatTime } from './bogotaTime';
import { formatCoordinates } from './coordinates';

type AlertMessageParts = {
  /** Blank means the default text. */
  template: string;
  location: AlertLocation | null;
  nowMs: number;
};

/** Rounds up, so that the message never overstates the precision. */
function formatErrorRadius(radiusM: number): string {
  const roundedRadiusM = Math.ceil(radiusM / 100) * 100;
  return roundedRadiusM < 1000 ? `${roundedRadiusM} m` : `${Math.ceil(radiusM / 1000)} km`;
}

function describeLocation(location: AlertLocation, t: TFunction<'alert'>): string {
  const { ageMinutes, errorRadiusM } = location;
  const mapUrl = `https://maps.google.com/?q=${formatCoordinates(location)}`;
  const description =
    ageMinutes === 0
      ? t('sms.freshLocation', { mapUrl })
      : t('sms.lastKnownLocation', { mapUrl, ageMinutes });
  if (errorRadiusM === null) return description;
  return `${description} ${t('sms.accuracy', { distance: formatErrorRadius(errorRadiusM) })}`;
}

/** Returns the template, then a line with the Bogotá time and the map link. */
export function buildAlertMessage(
  { template, location, nowMs }: AlertMessageParts,
  t: TFunction<'alert'>,
): string {
  const message = `${template.trim() || t('sms.defaultTemplate')}\n${formatTime(nowMs)}`;
  return location === null ? message : `${message} ${describeLocation(location, t)}`;
}
