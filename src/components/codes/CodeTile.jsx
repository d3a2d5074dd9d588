import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MatrixImage, QUIET_ZONE_MODULES } from '@/components/codes/MatrixImage';
import { RADII } from '@/constants/layout';
import { SHARE_PAGE } from '@/constants/profiles';
import { useColors } from '@/hooks/useColors';
import { formatList, getFieldTypeName } from '@/i18n/fieldText';

// Field types only: a screen reader would speak values aloud to anyone nearby.
function getCodeLabel(t, pageName, code) {
  if (pageName === SHARE_PAGE) {
    return t('share.codeLabel');
  }
  const typeNames = code.fields.map((field) => getFieldTypeName(t, field));
  return t('codes.codeLabel', {
    profile: t(`pages.${pageName}`),
    fields: formatList(t, typeNames),
  });
}

// A radius wider than the quiet zone would cut into the margin that scanners need.
function getCornerRadius(matrix, size) {
  const quietZoneWidth = (size * QUIET_ZONE_MODULES) / (matrix.length + 2 * QUIET_ZONE_MODULES);
  return Math.min(RADII.tile, quietZoneWidth);
}

/** The code as a square that takes its column's free height, within `codeSize.min` and `.max`. */
export function CodeTile({ pageName, code, codeSize }) {
  const { t } = useTranslation();
  const colors = useColors();
  const matrix = code.getMatrix();
  const shape = {
    height: codeSize.min,
    maxHeight: codeSize.max,
    borderRadius: getCornerRadius(matrix, codeSize.min),
  };
  return (
    <View
      accessible
      role="img"
      aria-label={getCodeLabel(t, pageName, code)}
      style={[
        styles.tile,
        shape,
        { backgroundColor: colors.codeBackground, outlineColor: colors.border },
      ]}
    >
      <View style={[StyleSheet.absoluteFill, styles.clip, { borderRadius: shape.borderRadius }]}>
        <MatrixImage matrix={matrix} size="100%" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignSelf: 'center',
    aspectRatio: 1,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  clip: { overflow: 'hidden' },
});
