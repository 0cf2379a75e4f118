import Svg, { Path, Rect } from 'react-native-svg';
import { lightColors } from '../../constants/theme';

const { header: navy, accent: yellow } = lightColors;

/** The invoicing app's icon. It keeps its colours in dark mode. */
export function InvoiceAppLogo({ size }: { size: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={14} fill={yellow} />
      <Path
        d="M19 17h26v30l-6.5-4-6.5 4-6.5-4-6.5 4zM26 26h12M26 34h8"
        fill="none"
        stroke={navy}
        strokeWidth={3.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
