import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { MIN_TOUCH_SIZE, RADII } from '../../utils/theme';
import { Icon } from './Icon';

export function IconButton({ icon, label, color = 'onSurface', onPress }) {
  return (
    <TouchableRipple role="button" aria-label={label} borderless style={styles.button} onPress={onPress}>
      <Icon name={icon} color={color} />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
