import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldChips } from '@/components/codes/FieldChips';
import { AppText } from '@/components/common/AppText';
import { GAP } from '@/constants/layout';
import { getFieldTypeName } from '@/i18n/fieldText';

/** The shared name, the field count and the types of the shared `fields`. */
export function ProfileSummary({ fields }) {
  const { t } = useTranslation();
  const nameField = fields.find((field) => field.type === 'name');

  return (
    <View style={styles.summary}>
      <View style={styles.nameLine}>
        <AppText variant="title">{nameField.value}</AppText>
        <AppText variant="caption" isMuted>
          {t('codes.fieldCount', { count: fields.length })}
        </AppText>
      </View>
      <FieldChips labels={fields.map((field) => getFieldTypeName(t, field))} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 8, padding: 4 },
  nameLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: GAP,
  },
});
