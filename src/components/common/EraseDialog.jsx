import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationDialog } from '@/components/common/ConfirmationDialog';
import { useEraseEverything } from '@/features/contact/hooks/useEraseEverything';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useSyncStore } from '@/providers/StoresContext';

/** Confirms and runs Erase everything. Success leads to Welcome; a failure keeps it open. */
export function EraseDialog({ onCancel }) {
  const { t } = useTranslation();
  const eraseEverything = useEraseEverything();
  const isWatchPaired = useSyncStore((state) => state.link.paired);
  const [failureMessage, setFailureMessage] = useState(null);
  useAnnouncement(failureMessage);
  const question = t(isWatchPaired ? 'prompts.erase.messageWithWatch' : 'prompts.erase.message');

  return (
    <ConfirmationDialog
      icon={failureMessage ? 'alert-circle' : 'trash-2'}
      accentName="danger"
      title={t('prompts.erase.title')}
      message={failureMessage ?? question}
      confirmLabel={t(failureMessage ? 'common.tryAgain' : 'prompts.erase.confirm')}
      onConfirm={() => eraseEverything().catch(() => setFailureMessage(t('prompts.erase.failed')))}
      onCancel={onCancel}
    />
  );
}
