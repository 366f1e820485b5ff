import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../contexts/ThemeContext.js';

const PETAL_PATH = 'M0-19C-9-29-10-46 0-48C10-46 9-29 0-19Z';
const PETAL_ANGLES = Array.from({ length: 12 }, (_, petalIndex) => petalIndex * 30);

export function Logo({ size = 44, color = 'onPrimary' }) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="-50 -50 100 100" aria-hidden>
      {PETAL_ANGLES.map((angle) => (
        <Path key={angle} d={PETAL_PATH} fill={colors[color]} transform={`rotate(${angle})`} />
      ))}
      <Circle r={12} fill={colors[color]} />
    </Svg>
  );
}
