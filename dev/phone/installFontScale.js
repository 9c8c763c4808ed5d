import { Dimensions } from 'react-native';

/** Applies the simulated device's font scale when the app starts. react-native-web always reports 1. */
export function installFontScale({ store }) {
  const { fontScale } = store.getState();
  const getDimensions = Dimensions.get;
  Dimensions.get = (name) => ({ ...getDimensions(name), fontScale });
  document.documentElement.style.setProperty('--font-scale', fontScale);
}
