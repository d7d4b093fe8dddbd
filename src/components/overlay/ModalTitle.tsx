import type { ReactNode } from 'react';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../AppText';

type Props = { title: string; isCentered?: boolean };

/** The heading of a sheet or dialog, spoken when it opens. */
export function ModalTitle({ title, isCentered }: Props): ReactNode {
  useAnnouncement(title);
  return (
    <AppText variant="heading" role="heading" isCentered={isCentered}>
      {title}
    </AppText>
  );
}
