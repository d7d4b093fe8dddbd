import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { InstitutionResults } from '../components/findHelp/InstitutionResults';
import { LoadingIndicator } from '../components/LoadingIndicator';
import { Screen } from '../components/Screen';
import { createLinkFilter } from '../domain/institutionFilter';
import { useDirectory } from '../hooks/useDirectory';
import type { ScreenProps } from '../navigation/routes';

export function FilteredHelpScreen({ navigation, route }: ScreenProps<'FilteredHelp'>): ReactNode {
  const { t } = useTranslation();
  const directory = useDirectory();
  const { link } = route.params;
  return (
    <Screen title={t('features.findHelp')} onBack={navigation.goBack} isScrollable={false}>
      {directory ? (
        <InstitutionResults
          key={link}
          institutions={directory.institutions}
          initialFilter={createLinkFilter(link)}
        />
      ) : (
        <LoadingIndicator />
      )}
    </Screen>
  );
}
