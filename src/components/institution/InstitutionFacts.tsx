import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDistance, getDistanceM } from '../../domain/distance';
import type { InstitutionEntry } from '../../domain/institutionIndex';
import type { OpeningCalendar } from '../../domain/openingHours';
import { formatInstitutionPhone } from '../../domain/institutionPhone';
import { useLanguage } from '../../hooks/useLanguage';
import { useOrigin } from '../../hooks/useOrigin';
import { AppText } from '../AppText';
import { DialingInstructions } from '../findHelp/DialingInstructions';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { HoursRow } from './HoursRow';

type Props = { entry: InstitutionEntry; calendar: OpeningCalendar };

export function InstitutionFacts({ entry, calendar }: Props): ReactNode {
  const { t } = useTranslation('institution');
  const language = useLanguage();
  const origin = useOrigin();
  const { institution, coordinates } = entry;
  const { address, locality, phone } = institution;
  const distance =
    origin && coordinates && formatDistance(getDistanceM(origin, coordinates), language);
  const addressDetails = [locality, distance && t('straightLineDistance', { distance })];

  return (
    <ListGroup>
      <ListRow
        icon="location-outline"
        title={address}
        description={addressDetails.filter(Boolean).join(' · ')}
      >
        {!coordinates && <AppText variant="caption">{t('noCoordinates')}</AppText>}
      </ListRow>
      <HoursRow institution={institution} calendar={calendar} />
      {phone ? (
        <ListRow icon="call-outline" title={formatInstitutionPhone(phone)}>
          <DialingInstructions institution={institution} />
        </ListRow>
      ) : (
        <ListRow icon="call-outline" title={t('noPhone')} description={t('noPhoneAdvice')} />
      )}
    </ListGroup>
  );
}
