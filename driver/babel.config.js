module.exports = {
  presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  // Rewrites Paper imports to per-component paths, which keeps unused components out of the bundle.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
