import { Text as NativeText } from 'react-native';
import { useTheme } from 'react-native-paper';

/** `variant` names a font of the theme, and `color` one of its colors. */
export function Text({ variant = 'body', color = 'onSurface', style, ...textProps }) {
  const { colors, fonts } = useTheme();
  return <NativeText style={[fonts[variant], { color: colors[color] }, style]} {...textProps} />;
}
