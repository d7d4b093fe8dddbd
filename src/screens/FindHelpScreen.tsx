import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { InstitutionResults } from '../components/findHelp/InstitutionResults';
import { LoadingIndicator } from '../components/LoadingIndicator';
import { Screen } from '../components/Screen';
import { EMPTY_FILTER } from '../domain/institutionFilter';
import { useDirectory } from '../hooks/useDirectory';

export function FindHelpScreen(): ReactNode {
  const { t } = useTranslation();
  const directory = useDirectory();
  return (
    <Screen title={t('features.findHelp')} isScrollable={false}>
      {directory ? (
        <InstitutionResults institutions={directory.institutions} initialFilter={EMPTY_FILTER} />
      ) : (
        <LoadingIndicator />
      )}
    </Screen>
  );
}
