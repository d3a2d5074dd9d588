import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Switch, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { GroupedRow } from '@/components/common/GroupedRow';
import { PHONE_TYPES } from '@/constants/labels';
import { useColors } from '@/hooks/useColors';
import { getFieldFullName, getFieldLabel, getFieldValue } from '@/i18n/fieldText';
import { hasCountryCode } from '@/lib/phoneNumber';

const FIELD_ICONS = {
  name: 'user',
  company: 'briefcase',
  department: 'grid',
  jobTitle: 'award',
  phone: 'phone',
  email: 'mail',
  address: 'map-pin',
  url: 'link',
};

function getFieldIcon({ type, item }) {
  const isMobile = type === 'phone' && PHONE_TYPES.get(item.label)?.includes('CELL');
  return isMobile ? 'smartphone' : FIELD_ICONS[type];
}

/** One field of the editor. The whole row is the switch; the native Switch shows its state. */
export const FieldToggle = memo(function FieldToggle({
  field,
  accentName,
  isSelected,
  isFirst,
  isLast,
  onToggle,
}) {
  const { t, i18n } = useTranslation();
  const colors = useColors();
  const value = getFieldValue(field, i18n.language);
  const lacksCountryCode = isSelected && field.type === 'phone' && !hasCountryCode(value);
  const hint = lacksCountryCode ? t('editor.noCountryCode') : undefined;

  return (
    <GroupedRow
      role="switch"
      aria-checked={isSelected}
      aria-label={`${getFieldFullName(t, field)}, ${value}`}
      accessibilityHint={hint}
      icon={getFieldIcon(field)}
      accentName={isSelected ? accentName : undefined}
      isFirst={isFirst}
      isLast={isLast}
      onPress={() => onToggle(field)}
    >
      <View style={styles.texts}>
        <AppText variant="caption" isMuted>
          {field.type === 'name' ? t('editor.nameLabel') : getFieldLabel(t, field)}
        </AppText>
        <AppText variant="bodyStrong">{value}</AppText>
        {hint && (
          <AppText variant="caption" isMuted>
            {hint}
          </AppText>
        )}
      </View>
      <View aria-hidden style={styles.switch}>
        <Switch
          value={isSelected}
          thumbColor={colors.switchThumb}
          trackColor={{ false: colors.switchTrack, true: colors.accents[accentName].color }}
          ios_backgroundColor={colors.switchTrack}
        />
      </View>
    </GroupedRow>
  );
});

const styles = StyleSheet.create({
  texts: { flex: 1 },
  switch: { pointerEvents: 'none' },
});
