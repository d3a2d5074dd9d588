import { useState, useTransition } from 'react';
import { useTranslation } from 'react-i18next';

import { EraseDialog } from '@/components/common/EraseDialog';
import { LabelButton } from '@/components/common/LabelButton';
import { ErrorLayout } from '@/components/errors/ErrorLayout';
import { useContactStore } from '@/providers/StoresContext';

const STATUS_ICONS = { unreadable: 'hard-drive', newerFormat: 'arrow-up-circle' };

export function StorageErrorScreen({ loadStatus }) {
  const { t } = useTranslation();
  const loadRecord = useContactStore((state) => state.loadRecord);
  const [isLoading, startLoading] = useTransition();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <ErrorLayout
      icon={STATUS_ICONS[loadStatus]}
      accentName="warning"
      title={t(`errors.${loadStatus}.title`)}
      message={t(`errors.${loadStatus}.message`)}
    >
      <LabelButton
        icon="refresh-cw"
        label={t('common.tryAgain')}
        isBusy={isLoading}
        onPress={() => startLoading(loadRecord)}
      />
      <LabelButton
        variant="outlined"
        label={t('errors.startOver')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <EraseDialog onCancel={() => setIsConfirming(false)} />}
    </ErrorLayout>
  );
}
