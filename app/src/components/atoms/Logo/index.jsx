import Svg, { Path, Rect } from 'react-native-svg';
import { THEMES } from '../../../utils/theme';

const { primary, white } = THEMES.light;

export const Logo = ({ size = 40 }) => (
  <Svg aria-hidden width={size} height={size} viewBox="0 0 40 40">
    <Rect width={40} height={40} rx={11} fill={white} />
    <Path d="M4 20Q10 9 20 9T36 20Q30 31 20 31T4 20Z" fill={primary} />
    <Path d="M15 21v3M20 16v8M25 18.5v5.5" stroke={white} strokeWidth={3} strokeLinecap="round" />
  </Svg>
);
