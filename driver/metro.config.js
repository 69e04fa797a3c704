const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: require.resolve('./global.css'),
  // NativeWind's default of 14 would shrink Tailwind's spacing scale.
  inlineRem: 16,
  // env.d.ts already references NativeWind's types; generation would rewrite tsconfig.json.
  disableTypeScriptGeneration: true,
});
