import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';

import { FieldGroupTitle } from '@/components/common/FieldGroupTitle';
import { FieldToggle } from '@/components/editor/FieldToggle';
import { GAP, GUTTER } from '@/constants/layout';
import { listFields } from '@/lib/fields';

// Enough list cells for a typical card to render whole at once.
const INITIAL_CELL_COUNT = 30;

function groupFields(fields) {
  const sectionsByKey = {};
  for (const field of fields) {
    const key = field.item ? field.type : 'identity';
    sectionsByKey[key] ??= { key, data: [] };
    sectionsByKey[key].data.push(field);
  }
  return Object.values(sectionsByKey);
}

/** The grouped toggles of `snapshot`. It is virtualized, since a card can have 300 items. */
export function FieldList({ snapshot, selectedFields, accentName, onToggle, header, footer }) {
  const { t } = useTranslation();
  const sections = useMemo(() => groupFields(listFields(snapshot)), [snapshot]);
  const selectedIds = new Set(selectedFields.map((field) => field.id));

  return (
    <SectionList
      sections={sections}
      initialNumToRender={INITIAL_CELL_COUNT}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      renderSectionHeader={({ section }) => (
        <FieldGroupTitle title={t(`editor.groups.${section.key}`)} style={styles.groupTitle} />
      )}
      renderItem={({ item: field, index, section }) => (
        <FieldToggle
          field={field}
          accentName={accentName}
          isSelected={selectedIds.has(field.id)}
          isFirst={index === 0}
          isLast={index === section.data.length - 1}
          onToggle={onToggle}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: GUTTER },
  groupTitle: { marginTop: GAP },
});
