import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { InstitutionEntry } from '../../domain/institutionIndex';
import { buildMapsAppUrl } from '../../domain/mapsAppUrl';
import { useServices, useStores } from '../../hooks/useAppContext';
import { Icon } from '../Icon';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';

export function MapsAppLink({ entry }: { entry: InstitutionEntry }): ReactNode {
  const { t } = useTranslation('institution');
  const { linking, operatingSystem } = useServices();
  const { toast } = useStores();

  function openMapsApp(): void {
    linking
      .openUrl(buildMapsAppUrl(entry, operatingSystem))
      .catch(() => toast.showToast(t('mapsApp.failed')));
  }

  return (
    <ListGroup>
      <ListRow
        icon="map-outline"
        title={t('mapsApp.title')}
        description={t('mapsApp.description')}
        trailing={<Icon name="open-outline" size={20} color="textMuted" />}
        onPress={openMapsApp}
      />
    </ListGroup>
  );
}
