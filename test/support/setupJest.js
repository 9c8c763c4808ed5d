jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// React's development build records a stack trace for each element. Jest raises the limit to 100 frames.
// Three reach from a failed query through its helper to the test. Raise it to debug an exception.
Error.stackTraceLimit = 3;

// The preset's mock would record each of React's calls, which are several for every component.
performance.now = () => Date.now();

// These warnings have no cause in the app. Every other warning is printed.
const LIBRARY_WARNINGS = [
  // @react-navigation/stack reads the deprecated export.
  'InteractionManager has been deprecated',
  // @gorhom/bottom-sheet passes dependency arrays, which its web build needs.
  '[Reanimated] Dependencies should only be used on the web',
  // The test renderer has no native views for @gorhom/bottom-sheet to look up.
  "Couldn't find the scrollable node handle id!",
];

const printWarning = console.warn;
console.warn = (message, ...args) => {
  if (!LIBRARY_WARNINGS.some((prefix) => String(message).startsWith(prefix))) printWarning(message, ...args);
};
