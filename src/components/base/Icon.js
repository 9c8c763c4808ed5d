import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import { useTheme } from 'react-native-paper';

/** A decorative icon. `color` names a color of the theme. */
export function Icon({ name, size = 24, color = 'onSurfaceVariant' }) {
  const { colors } = useTheme();
  return <MaterialDesignIcons name={name} size={size} color={colors[color]} aria-hidden />;
}
