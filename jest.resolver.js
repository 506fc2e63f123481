const resolveReactNative = require('@react-native/jest-preset/jest/resolver');

// Selects the bottom sheet's `react-native` entry, as Metro does. Its CommonJS build fails in Jest.
const selectEntry = (manifest) =>
  manifest.name === '@gorhom/bottom-sheet'
    ? { ...manifest, main: manifest['react-native'] }
    : manifest;

module.exports = (request, options) =>
  resolveReactNative(request, { ...options, packageFilter: selectEntry });
