import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { WebLink } from '../../domain/topicMarkdown';
import { WHATSAPP_HOST } from '../../domain/whatsappUrl';
import { useServices, useStores } from '../../hooks/useAppContext';
import { Dialog } from '../overlay/Dialog';

type Props = { link: WebLink; onDismiss(): void };

/** Says which trace `link` leaves on the phone before opening it. */
export function WebLinkDialog({ link, onDismiss }: Props): ReactNode {
  const { t } = useTranslation('rights', { keyPrefix: 'webLink' });
  const { linking } = useServices();
  const { toast } = useStores();
  const target = link.host === WHATSAPP_HOST ? 'whatsapp' : 'browser';

  function openLink(): void {
    linking.openUrl(link.url).catch(() => toast.showToast(t('failed')));
    onDismiss();
  }

  return (
    <Dialog
      icon={target === 'whatsapp' ? 'logo-whatsapp' : 'globe-outline'}
      title={t(`${target}.title`, { host: link.host })}
      message={t(`${target}.message`)}
      actions={[{ label: t(`${target}.action`), onPress: openLink }]}
      onDismiss={onDismiss}
    />
  );
}
