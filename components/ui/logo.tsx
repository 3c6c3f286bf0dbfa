import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { usePalette } from '@/lib/hooks/use-palette';

/** A door that is also a book's cover. assets/icon.svg is the same drawing. */
export function Logo({ size }: { size: number }) {
  const palette = usePalette();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={22} fill={palette['accent-fill']} />
      <Path d="M31 24h33a4 4 0 0 1 4 4v40a4 4 0 0 1-4 4H31z" fill={palette.sand} />
      <Path
        d="M28 27a4 4 0 0 1 3-4l24-6a4 4 0 0 1 5 4v54a4 4 0 0 1-5 4l-24-6a4 4 0 0 1-3-4z"
        fill={palette['on-fill']}
      />
      <Circle cx={52} cy={49} r={3} fill={palette['accent-fill']} />
    </Svg>
  );
}
