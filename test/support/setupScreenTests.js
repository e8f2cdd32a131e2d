/* global jest */
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
// expo-router/testing-library installs an incomplete mock. Supply the JavaScript implementation.
jest.mock('react-native-reanimated/mock', () => {
  const reanimated = jest.requireActual('react-native-reanimated');
  return { __esModule: true, ...reanimated, default: { ...reanimated.default } };
});
// The real sheet needs layout events to open and close. The end-to-end tests exercise it.
jest.mock('@gorhom/bottom-sheet', () => require('./bottomSheetMock'));
// Load the source build, as Metro does. The worklets plugin does not process lib/commonjs correctly.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);
// The library's own mock of RectButton drops the accessibility props and accepts only one child.
jest.mock('react-native-gesture-handler', () => ({
  ...jest.requireActual('react-native-gesture-handler'),
  RectButton: require('react-native').Pressable,
}));
// jest-expo has no mock of this native module.
jest.mock('expo-navigation-bar', () => ({ NavigationBar: () => null }));
