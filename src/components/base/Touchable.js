import { TouchableRipple } from 'react-native-paper';

import { ignoreSecondTap } from '../../utils/secondTaps';

const TOGGLE_ROLES = ['switch', 'checkbox'];

/** The base of every pressable control. */
export function Touchable({ role, onPress, ...rippleProps }) {
  return (
    <TouchableRipple
      role={role}
      borderless
      onPress={onPress && ignoreSecondTap(onPress, { isToggle: TOGGLE_ROLES.includes(role) })}
      {...rippleProps}
    />
  );
}
