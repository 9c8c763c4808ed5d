import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, RADII } from '../../utils/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function IconButton({ icon, label, color = 'onSurface', onPress }) {
  return (
    <Touchable role="button" aria-label={label} style={styles.button} onPress={onPress}>
      <Icon name={icon} color={color} />
    </Touchable>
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
