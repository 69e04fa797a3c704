import { BRAND_COLORS, PALETTES, RADII } from '../driver/src/constants/tokens.ts';

// light-dark() follows the system, except inside an element with the scheme-dark class.
const colors = Object.fromEntries(
  Object.entries(PALETTES.light).map(([name, color]) => [
    name,
    `light-dark(${color}, ${PALETTES.dark[name]})`,
  ]),
);

export default {
  theme: {
    extend: {
      colors: { ...colors, sidebar: `color-mix(in srgb, ${BRAND_COLORS.navy} 66%, black)` },
      borderRadius: Object.fromEntries(Object.entries(RADII).map(([name, radius]) => [name, `${radius}px`])),
    },
  },
};
