import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AlertFlow } from '../../hooks/useAlertFlow';
import { useSettings } from '../../hooks/useAppContext';
import { Footnote } from '../Footnote';
import { Section } from '../Section';
import { LocationTag } from './LocationTag';
import { MessageBubble } from './MessageBubble';
import { MissingLocationNotice } from './MissingLocationNotice';
import { RecipientList } from './RecipientList';

type Props = { flow: AlertFlow; isOnLockScreen: boolean };

export function AlertConfirmation({ flow, isOnLockScreen }: Props): ReactNode {
  const { t } = useTranslation('alert');
  // The default text is not neutral, and a custom text may hold a name or a code word.
  const isMessageSensitive = useSettings(
    (settings) => settings.discreetMode || settings.alertTemplate !== '',
  );
  const message =
    isOnLockScreen && isMessageSensitive ? t('concealedMessage') : flow.previewMessage;

  return (
    <>
      {/* First, so that its action needs no scrolling on any screen. */}
      {!isOnLockScreen && <MissingLocationNotice flow={flow} />}
      <Section title={t('recipientsTitle')}>
        <RecipientList contacts={flow.contacts} isOnLockScreen={isOnLockScreen} />
      </Section>
      <Section title={t('messageTitle')}>
        <MessageBubble message={message} tag={<LocationTag flow={flow} />} />
      </Section>
      <Footnote icon="chatbubble-outline">{t('composerNote')}</Footnote>
      {!isOnLockScreen && <Footnote icon="eye-off-outline">{t('traceNote')}</Footnote>}
    </>
  );
}
