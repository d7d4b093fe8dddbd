import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AlertFlow } from '../../hooks/useAlertFlow';
import type { AlertReport } from '../../store/alertSenderStore';
import { Footnote } from '../Footnote';
import { ListGroup } from '../ListGroup';
import { Notice } from '../Notice';
import { Section } from '../Section';
import { MessageBubble } from './MessageBubble';
import { OutcomeCard } from './OutcomeCard';
import { RecipientActionsRow } from './RecipientActionsRow';

type Props = { flow: AlertFlow; report: AlertReport; isOnLockScreen: boolean };

export function AlertOutcome({ flow, report, isOnLockScreen }: Props): ReactNode {
  const { t } = useTranslation('alert');
  const hasFailed = report.status === 'failed';
  const hasAnyFailure = hasFailed || Object.values(flow.statusByContactId).includes('failed');
  return (
    <>
      <OutcomeCard
        status={report.status}
        description={t(`outcome.${hasFailed && isOnLockScreen ? 'lockedFailed' : report.status}`)}
        isBusy={flow.phase !== 'idle'}
        onSendAgain={flow.sendToAll}
      />
      {hasAnyFailure && !isOnLockScreen && <MessageBubble message={report.message} />}
      <Section title={t('outcome.contactsTitle')}>
        <ListGroup>
          {flow.contacts.map((contact, index) => (
            <RecipientActionsRow
              key={contact.id}
              contact={contact}
              alias={isOnLockScreen ? t('anonymousContact', { position: index + 1 }) : null}
              status={flow.statusByContactId[contact.id]}
              onSend={() => flow.sendToContact(contact)}
            />
          ))}
        </ListGroup>
      </Section>
      {flow.contacts.length > 1 && (
        <Footnote icon="people-outline">{t('outcome.contactsNote')}</Footnote>
      )}
      {!isOnLockScreen && <Footnote icon="eye-off-outline">{t('traceNote')}</Footnote>}
      {!isOnLockScreen && flow.hasStorageFailed && (
        <Notice tone="warning" message={t('outcome.notStored')} />
      )}
    </>
  );
}
