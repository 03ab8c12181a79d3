import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../styles/theme';

const RING = { cx: 11, cy: 11, r: 9, strokeWidth: 3, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

/** `fraction` is between 0 and 1. */
export function ProgressRing({ fraction }: { fraction: number }) {
  const { colours } = useTheme();
  return (
    <Svg aria-hidden width={2 * RING.cx} height={2 * RING.cy}>
      <Circle {...RING} stroke={colours.track} />
      <Circle
        {...RING}
        stroke={colours.primary}
        strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
        transform={`rotate(-90 ${RING.cx} ${RING.cy})`}
      />
    </Svg>
  );
}
