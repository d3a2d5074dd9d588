import { useTranslation } from 'react-i18next';

import { LabelButton } from '@/components/common/LabelButton';
import { ErrorLayout } from '@/components/errors/ErrorLayout';

/** The router's error boundary. The error's own message is not shown: it may hold contact data. */
export function UnexpectedErrorScreen({ retry }) {
  const { t } = useTranslation();

  return (
    <ErrorLayout
      icon="alert-octagon"
      accentName="danger"
      title={t('errors.unexpected.title')}
      message={t('errors.unexpected.message')}
    >
      <LabelButton icon="refresh-cw" label={t('common.tryAgain')} onPress={retry} />
    </ErrorLayout>
  );
}
