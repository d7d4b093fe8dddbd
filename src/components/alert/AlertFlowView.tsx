import { useEffect, useRef, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import { useStore } from 'zustand';

import type { Contact } from '../../domain/contact';
import { useAlertFlow } from '../../hooks/useAlertFlow';
import { useAlertTitle } from '../../hooks/useAlertTitle';
import { useStores } from '../../hooks/useAppContext';
import { ListGroup } from '../ListGroup';
import { Screen } from '../Screen';
import { AlertConfirmation } from './AlertConfirmation';
import { AlertFooter } from './AlertFooter';
import { AlertHistoryRow } from './AlertHistoryRow';
import { AlertOutcome } from './AlertOutcome';

type Props = {
  /** At least one. */
  contacts: Contact[];
  /** Hides names, numbers, the history and every link into the app. */
  isOnLockScreen: boolean;
  onBack(): void;
};

/** A full screen: the confirm step, then the outcome. */
export function AlertFlowView({ contacts, isOnLockScreen, onBack }: Props): ReactNode {
  const title = useAlertTitle();
  const flow = useAlertFlow(contacts);
  const hasHistory = useStore(useStores().alertEvents, (state) => state.data.length > 0);
  const scrollRef = useRef<ScrollView>(null);
  const { report, phase } = flow;

  useEffect(() => {
    if (report !== null) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [report]);

  return (
    <Screen
      title={title}
      onBack={onBack}
      scrollRef={scrollRef}
      footer={<AlertFooter flow={flow} />}
    >
      {report === null ? (
        <AlertConfirmation flow={flow} isOnLockScreen={isOnLockScreen} />
      ) : (
        <AlertOutcome flow={flow} report={report} isOnLockScreen={isOnLockScreen} />
      )}
      {!isOnLockScreen && hasHistory && phase === 'idle' && (
        <ListGroup>
          <AlertHistoryRow />
        </ListGroup>
      )}
    </Screen>
  );
}
