import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AssessmentDraft } from '../../domain/assessmentDraft';
import { useStores } from '../../hooks/useAppContext';
import type { RecordState } from '../../store/recordStore';
import { Dialog } from '../overlay/Dialog';

type Props = {
  draft: Omit<AssessmentDraft, 'savedAt'>;
  resumesDraft: boolean;
  /** Called once the draft is saved or discarded. */
  onLeave(): void;
  onDismiss(): void;
};

function getMessageKey(storedDraft: RecordState<AssessmentDraft | null>, resumesDraft: boolean) {
  if (resumesDraft) return 'leave.resumedMessage';
  if (storedDraft.status === 'unreadable') return 'leave.unreadableMessage';
  return storedDraft.data === null ? 'leave.message' : 'leave.replaceMessage';
}

export function SaveDraftDialog({ draft, resumesDraft, onLeave, onDismiss }: Props): ReactNode {
  const { t } = useTranslation(['assessment', 'common']);
  const { assessmentDraft, toast } = useStores();
  const [hasFailed, setHasFailed] = useState(false);
  const [storedDraft] = useState(assessmentDraft.getState);

  async function saveDraft(): Promise<void> {
    // `leave.unreadableMessage` warns that saving replaces the unreadable draft.
    if (storedDraft.status === 'unreadable') await assessmentDraft.erase();
    const savedAt = new Date().toISOString();
    const isSaved = await assessmentDraft.update(() => ({ ...draft, savedAt }));
    if (!isSaved) return setHasFailed(true);
    toast.showToast(t('draft.saved'));
    onLeave();
  }

  return (
    <Dialog
      icon={hasFailed ? 'alert-circle-outline' : 'bookmark-outline'}
      tone={hasFailed ? 'warning' : 'primary'}
      title={t(hasFailed ? 'leave.failedTitle' : 'leave.title')}
      message={t(hasFailed ? 'writeFailed' : getMessageKey(storedDraft, resumesDraft))}
      actions={[
        { label: t(hasFailed ? 'common:actions.retry' : 'draft.save'), onPress: saveDraft },
        { variant: 'outlined', label: t('common:actions.discard'), onPress: onLeave },
      ]}
      dismissLabel={t('leave.stay')}
      onDismiss={onDismiss}
    />
  );
}
