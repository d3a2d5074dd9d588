import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { StatusPill } from '@/components/common/StatusPill';
import { ValueRow } from '@/components/common/ValueRow';
import { selectCodeSyncStatus } from '@/features/sync/sync.selectors';
import { useAccent } from '@/hooks/useAccent';
import { useContactStore, useSyncStore } from '@/providers/StoresContext';
import { PAGE_ICONS } from '@/theme/icons';

const STATUS_ACCENTS = { synced: 'success', waiting: 'warning' };

export function CodeSyncRow({ kind, isFirst, isLast }) {
  const { t } = useTranslation();
  const warning = useAccent('warning');
  const status = useSyncStore((state) => selectCodeSyncStatus(state, kind));
  const isDense = useContactStore((state) => state.codes[kind]?.status === 'dense');

  return (
    <ValueRow
      testID={`sync-row-${kind}`}
      icon={PAGE_ICONS[kind]}
      accentName={kind}
      label={t(`pages.${kind}`)}
      isFirst={isFirst}
      isLast={isLast}
    >
      <StatusPill accentName={STATUS_ACCENTS[status]} label={t(`sync.codeStatus.${status}`)} />
      {isDense && (
        <AppText variant="caption" style={[styles.hint, { color: warning.color }]}>
          {t('sync.tooDense')}
        </AppText>
      )}
    </ValueRow>
  );
}

const styles = StyleSheet.create({
  hint: { width: '100%' },
});
