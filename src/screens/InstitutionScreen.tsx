import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { ButtonRow } from '../components/ButtonRow';
import { HelplineSuggestion } from '../components/findHelp/HelplineSuggestion';
import { InstitutionFacts } from '../components/institution/InstitutionFacts';
import { InstitutionHeading } from '../components/institution/InstitutionHeading';
import { MapsAppLink } from '../components/institution/MapsAppLink';
import { MissingInstitution } from '../components/institution/MissingInstitution';
import { ServiceList } from '../components/institution/ServiceList';
import { SourceNote } from '../components/institution/SourceNote';
import { Screen } from '../components/Screen';
import { formatInstitutionPhone } from '../domain/institutionPhone';
import { getFallbackHelplineId } from '../domain/suggestedHelpline';
import { useStores } from '../hooks/useAppContext';
import { useInstitutionEntry } from '../hooks/useInstitutionEntry';
import { useOpeningCalendar } from '../hooks/useOpeningCalendar';
import { useDeviceOriginRefresh } from '../hooks/useOrigin';
import type { ScreenProps } from '../navigation/routes';

export function InstitutionScreen({ navigation, route }: ScreenProps<'Institution'>): ReactNode {
  const { t } = useTranslation(['institution', 'common']);
  const { call } = useStores();
  const calendar = useOpeningCalendar();
  const entry = useInstitutionEntry(route.params.institutionId);
  useDeviceOriginRefresh();
  if (entry === null) return <MissingInstitution />;

  const { phone, services, source } = entry.institution;
  const actions = (phone || entry.coordinates) && (
    <ButtonRow>
      {phone ? (
        <Button
          icon="call"
          label={t('common:actions.call')}
          onPress={() => call.dialPhone(formatInstitutionPhone(phone))}
        />
      ) : null}
      {entry.coordinates && (
        <Button
          icon="navigate"
          variant={phone ? 'tonal' : 'primary'}
          label={t('route.title')}
          onPress={() => navigation.navigate('InstitutionRoute', route.params)}
        />
      )}
    </ButtonRow>
  );

  return (
    <Screen title={t('title')} onBack={navigation.goBack} footer={actions}>
      <InstitutionHeading entry={entry} calendar={calendar} />
      <InstitutionFacts entry={entry} calendar={calendar} />
      {!phone && <HelplineSuggestion helplineId={getFallbackHelplineId(entry)} />}
      <ServiceList services={services} />
      <MapsAppLink entry={entry} />
      <SourceNote source={source} />
    </Screen>
  );
}
