import { useCalendars } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldGroupTitle } from '@/components/common/FieldGroupTitle';
import { LabelButton } from '@/components/common/LabelButton';
import { NoticeBanner } from '@/components/common/NoticeBanner';
import { SheetLayout } from '@/components/common/SheetLayout';
import { ValueRow } from '@/components/common/ValueRow';
import { CodeSyncRow } from '@/components/sync/CodeSyncRow';
import { PROFILE_KINDS } from '@/constants/profiles';
import { selectSyncStatus } from '@/features/sync/sync.selectors';
import { formatSyncTime } from '@/i18n/syncTime';
import { useSyncStore } from '@/providers/StoresContext';

const STATUS_APPEARANCES = {
  notPaired: { icon: 'watch', accentName: 'warning' },
  appNotInstalled: { icon: 'download', accentName: 'warning' },
  sending: { icon: 'send', accentName: 'info' },
  failed: { icon: 'alert-circle', accentName: 'danger' },
  neverSynced: { icon: 'watch', accentName: 'info' },
  resent: { icon: 'send', accentName: 'info' },
  waiting: { icon: 'clock', accentName: 'warning' },
  upToDate: { icon: 'check-circle', accentName: 'success' },
};

export function SyncSheet() {
  const { t, i18n } = useTranslation();
  const [{ uses24hourClock }] = useCalendars();
  const status = useSyncStore(selectSyncStatus);
  const isReachable = useSyncStore((state) => state.link.reachable);
  const ackedSentAt = useSyncStore((state) => state.record.ackedSentAt);
  const syncNow = useSyncStore((state) => state.syncNow);
  const lastSyncText = ackedSentAt
    ? formatSyncTime(t, ackedSentAt, { locale: i18n.language, uses24hourClock, now: new Date() })
    : t('sync.never');

  return (
    <SheetLayout title={t('sync.title')}>
      <NoticeBanner
        {...STATUS_APPEARANCES[status]}
        title={t(`sync.status.${status}.title`)}
        message={t(`sync.status.${status}.message`)}
      />
      <View>
        <ValueRow
          isFirst
          icon="watch"
          label={t('sync.watch')}
          value={t(isReachable ? 'sync.reachable' : 'sync.notReachable')}
        />
        <ValueRow isLast icon="clock" label={t('sync.lastSync')} value={lastSyncText} />
      </View>
      <View>
        <FieldGroupTitle title={t('sync.codes')} />
        {PROFILE_KINDS.map((kind, index) => (
          <CodeSyncRow
            key={kind}
            kind={kind}
            isFirst={index === 0}
            isLast={index === PROFILE_KINDS.length - 1}
          />
        ))}
      </View>
      <LabelButton
        icon="refresh-cw"
        label={t('sync.syncNow')}
        isBusy={status === 'sending'}
        isDisabled={status === 'notPaired'}
        onPress={syncNow}
      />
    </SheetLayout>
  );
}
