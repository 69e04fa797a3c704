import {
  AndroidConfig,
  type ConfigPlugin,
  type Mod,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} from 'expo/config-plugins';

type ResourceMod = Mod<AndroidConfig.Resources.ResourceXML>;

const ATTRIBUTE_NAME = 'colorAccent';

function createColorMod(value: string): ResourceMod {
  return (config) => {
    config.modResults = AndroidConfig.Colors.assignColorValue(config.modResults, {
      name: ATTRIBUTE_NAME,
      value,
    });
    return config;
  };
}

const setThemeAttribute: ResourceMod = (config) => {
  config.modResults = AndroidConfig.Styles.assignStylesValue(config.modResults, {
    add: true,
    parent: AndroidConfig.Styles.getAppThemeGroup(),
    name: ATTRIBUTE_NAME,
    value: `@color/${ATTRIBUTE_NAME}`,
  });
  return config;
};

/** Replaces Android's default teal in the date dialog and the text selection handles. */
const withAccentColor: ConfigPlugin<{ light: string; dark: string }> = (config, { light, dark }) => {
  config = withAndroidColors(config, createColorMod(light));
  config = withAndroidColorsNight(config, createColorMod(dark));
  return withAndroidStyles(config, setThemeAttribute);
};

export default withAccentColor;
