const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// Expo's default import transform emits a getter per export. Babel's, which Jest also uses, yields less bytecode.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

module.exports = withNativeWind(config, {
  input: require.resolve('./global.css'),
  // NativeWind's default of 14 would shrink Tailwind's spacing scale.
  inlineRem: 16,
  // env.d.ts already references NativeWind's types; generation would rewrite tsconfig.json.
  disableTypeScriptGeneration: true,
});
