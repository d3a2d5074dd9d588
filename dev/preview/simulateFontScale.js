import { Dimensions, StyleSheet, Text } from 'react-native';

/** Applies a system text size, which react-native-web lacks, to Text and to Dimensions. */
export function simulateFontScale(fontScale) {
  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = fontScale;
  });

  const renderText = Text.render;
  Text.render = (props, ref) => {
    const { fontSize, lineHeight } = StyleSheet.flatten(props.style);
    if (props.allowFontScaling === false || !fontSize) {
      return renderText(props, ref);
    }
    const scaledStyle = {
      fontSize: fontSize * fontScale,
      lineHeight: lineHeight && lineHeight * fontScale,
    };
    return renderText({ ...props, style: [props.style, scaledStyle] }, ref);
  };
}
