import { TextInput } from 'react-native';

/** The stack navigator calls currentlyFocusedInput, which react-native-web has only under its former name. */
export function installTextInputState() {
  TextInput.State.currentlyFocusedInput = () => TextInput.State.currentlyFocusedField();
}
