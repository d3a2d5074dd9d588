import { useTranslation } from 'react-i18next';

import { ConfirmationDialog } from '@/components/common/ConfirmationDialog';

export function DiscardDialog({ onConfirm, onCancel }) {
  const { t } = useTranslation();

  return (
    <ConfirmationDialog
      icon="x-circle"
      accentName="danger"
      title={t('prompts.discardChanges.title')}
      message={t('prompts.discardChanges.message')}
      confirmLabel={t('prompts.discardChanges.confirm')}
      cancelLabel={t('prompts.discardChanges.cancel')}
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
