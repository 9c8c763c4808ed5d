module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['react-native-worklets/plugin'],
  // Bundles only the parts of Paper that are imported. An import that it cannot map, such as MD3LightTheme, adds all.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
