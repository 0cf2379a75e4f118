import Svg, { Path, Rect } from 'react-native-svg';
import { lightColors } from '../constants/theme';

const { header: navy, accent: yellow, onHeader: white } = lightColors;

/** The app icon. It keeps its colours in dark mode. */
export function AppLogo({ size }: { size: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={14} fill={navy} />
      <Path d="M13 25h38v21a5 5 0 0 1-5 5H18a5 5 0 0 1-5-5z" fill={white} />
      <Path d="M13 26v-5a5 5 0 0 1 5-5h28a5 5 0 0 1 5 5v5z" fill={yellow} />
      <Path
        d="M23 13v6M41 13v6"
        stroke={white}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Path
        d="m23.5 38 6 6 11-12"
        fill="none"
        stroke={navy}
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
