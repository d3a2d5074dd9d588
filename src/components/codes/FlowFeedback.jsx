import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/codes/ToastHost';
import { ConfirmationDialog } from '@/components/common/ConfirmationDialog';
import { FlowPromptDialog } from '@/components/common/FlowPromptDialog';
import { useOpenAccessSettings } from '@/features/contact/hooks/useOpenAccessSettings';
import { getOutcomeNotice } from '@/features/contact/outcomeNotice';
import { useContactFlowStore } from '@/providers/StoresContext';

/** Shows the questions and the outcome of Refresh contact and Change contact. */
export function FlowFeedback() {
  const { t, i18n } = useTranslation();
  const openSettings = useOpenAccessSettings();
  const outcome = useContactFlowStore((state) => state.outcome);
  const clearOutcome = useContactFlowStore((state) => state.clearOutcome);

  useEffect(() => {
    if (!outcome || outcome.type === 'denied') {
      return;
    }
    const notice = getOutcomeNotice(i18n, outcome);
    if (notice && outcome.type !== 'cancelled') {
      showToast(notice);
    }
    clearOutcome();
  }, [clearOutcome, i18n, outcome]);

  if (outcome?.type === 'denied') {
    return (
      <ConfirmationDialog
        {...getOutcomeNotice(i18n, outcome)}
        confirmLabel={t('common.openSettings')}
        cancelLabel={t('common.notNow')}
        onConfirm={openSettings}
        onCancel={clearOutcome}
      />
    );
  }
  return <FlowPromptDialog />;
}
