import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { LabelButton } from '@/components/common/LabelButton';
import { ErrorLayout } from '@/components/errors/ErrorLayout';
import { useHasContact } from '@/features/contact/hooks/useHasContact';

export function UnknownRouteScreen() {
  const { t } = useTranslation();
  const homePath = useHasContact() ? '/codes' : '/';

  return (
    <ErrorLayout
      icon="compass"
      accentName="brand"
      title={t('errors.notFound.title')}
      message={t('errors.notFound.message')}
    >
      <LabelButton label={t('errors.notFound.action')} onPress={() => router.dismissTo(homePath)} />
    </ErrorLayout>
  );
}
