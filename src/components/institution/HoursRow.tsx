import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatMinuteOfDay } from '../../domain/bogotaTime';
import type { Institution } from '../../domain/directory';
import { preventTimeWrapping } from '../../domain/lineBreaks';
import {
  getOpeningStatus,
  type OpeningCalendar,
  type OpeningStatus,
} from '../../domain/openingHours';
import { ListRow } from '../ListRow';

type Props = { institution: Institution; calendar: OpeningCalendar };

function describeStatus(status: OpeningStatus, t: TFunction<'institution'>): string | null {
  if (status.kind === 'unknown') return t('hours.unknown');
  if (status.kind === 'open') {
    if (status.closingMinute === null) return null;
    return t('hours.closes', { time: formatMinuteOfDay(status.closingMinute) });
  }
  if (status.nextOpening === null) return null;
  const { dayOffset, weekday, minuteOfDay } = status.nextOpening;
  const time = formatMinuteOfDay(minuteOfDay);
  if (dayOffset === 0) return t('hours.opensToday', { time });
  if (dayOffset === 1) return t('hours.opensTomorrow', { time });
  return t('hours.opensOnWeekday', { time, weekday: t(`weekdays.${weekday}`) });
}

export function HoursRow({ institution, calendar }: Props): ReactNode {
  const { t } = useTranslation('institution');
  const sentences = [
    calendar.days[0]?.isHoliday && t('hours.holiday'),
    describeStatus(getOpeningStatus(institution.openingPeriods, calendar), t),
  ];
  return (
    <ListRow
      icon="time-outline"
      title={institution.hours ? preventTimeWrapping(institution.hours) : t('hours.unknownTitle')}
      description={preventTimeWrapping(sentences.filter(Boolean).join(' '))}
    />
  );
}
