import nativewind from 'nativewind/preset';

import { palettes } from './lib/theme/colors';

/** @type {import('tailwindcss').Config} */
export default {
  content: {
    relative: true,
    files: ['./{app,components}/**/*.{ts,tsx}', './dev/{browser,menu}/*.tsx'],
  },
  presets: [nativewind],
  darkMode: 'class',
  // Each weight is a font file of its own, so `font-semibold` names a family.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(palettes.light).map((name) => [name, `var(--${name})`])),
    },
    extend: {
      fontFamily: {
        regular: 'Inter_400Regular',
        semibold: 'Inter_600SemiBold',
        brand: 'SpaceGrotesk_700Bold',
      },
      borderRadius: { field: '10px', card: '12px', dialog: '18px' },
      maxWidth: { readable: '640px', page: '1120px' },
    },
  },
};
