import { TextInput } from 'react-native';

/** The bottom sheet calls currentlyFocusedInput, which react-native-web has only under its former name. */
export function installTextInputState() {
  TextInput.State.currentlyFocusedInput = () => TextInput.State.currentlyFocusedField();
}
