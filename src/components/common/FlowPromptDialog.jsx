import { useTranslation } from 'react-i18next';

import { ConfirmationDialog } from '@/components/common/ConfirmationDialog';
import { useContactFlowStore } from '@/providers/StoresContext';

const PROMPT_APPEARANCES = {
  changeContact: { icon: 'users', accentName: 'danger', cancelKey: 'common.cancel' },
  nameChanged: { icon: 'user-check', accentName: 'warning', cancelKey: 'common.cancel' },
  limitedAccess: { icon: 'unlock', accentName: 'brand', cancelKey: 'common.notNow' },
  contactDeleted: { icon: 'user-x', accentName: 'warning', cancelKey: 'common.notNow' },
};

/** Shows the question that the running contact flow is waiting on, if there is one. */
export function FlowPromptDialog() {
  const { t } = useTranslation();
  const prompt = useContactFlowStore((state) => state.prompt);
  if (!prompt) {
    return null;
  }

  const { icon, accentName, cancelKey } = PROMPT_APPEARANCES[prompt.type];
  const names = {
    previousName: prompt.previousName || t('fields.noName'),
    nextName: prompt.nextName || t('fields.noName'),
  };
  return (
    <ConfirmationDialog
      icon={icon}
      accentName={accentName}
      title={t(`prompts.${prompt.type}.title`)}
      message={t(`prompts.${prompt.type}.message`, names)}
      confirmLabel={t(`prompts.${prompt.type}.confirm`)}
      cancelLabel={t(cancelKey)}
      onConfirm={() => prompt.submitAnswer(true)}
      onCancel={() => prompt.submitAnswer(false)}
    />
  );
}
