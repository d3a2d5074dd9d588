import { useTranslation } from 'react-i18next';

import { LabelButton } from '@/components/common/LabelButton';
import { useOpenAccessSettings } from '@/features/contact/hooks/useOpenAccessSettings';
import { useContactFlowStore } from '@/providers/StoresContext';

export function WelcomeActions() {
  const { t } = useTranslation();
  const isBusy = useContactFlowStore((state) => state.activeFlow !== null);
  const isDenied = useContactFlowStore((state) => state.outcome?.type === 'denied');
  const chooseContact = useContactFlowStore((state) => state.chooseContact);
  const createContact = useContactFlowStore((state) => state.createContact);
  const openSettings = useOpenAccessSettings();

  if (isDenied) {
    return (
      <>
        <LabelButton icon="settings" label={t('common.openSettings')} onPress={openSettings} />
        <LabelButton
          variant="outlined"
          label={t('welcome.chooseContact')}
          onPress={chooseContact}
        />
      </>
    );
  }
  return (
    <>
      <LabelButton
        label={t(isBusy ? 'welcome.busy' : 'welcome.chooseContact')}
        trailingIcon="arrow-right"
        isBusy={isBusy}
        onPress={chooseContact}
      />
      <LabelButton
        variant="plain"
        label={t('welcome.createContact')}
        isDisabled={isBusy}
        onPress={() => createContact(t('common.cancel'))}
      />
    </>
  );
}
