import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DetectedSign } from '../../domain/assessment';
import { isSignId } from '../../domain/signs';
import { AppText } from '../AppText';

export function NewSignsText({ signs }: { signs: readonly DetectedSign[] }): ReactNode {
  const { t } = useTranslation(['assessment', 'result']);
  const labels = signs.map(({ id }) =>
    t(isSignId(id) ? `result:signs.${id}.label` : 'result:signList.unknown'),
  );
  return (
    <AppText variant="caption" color="textBody">
      <AppText variant="captionStrong">{t('list.newSigns', { count: signs.length })}</AppText>{' '}
      {labels.join('; ').toLowerCase()}.
    </AppText>
  );
}
