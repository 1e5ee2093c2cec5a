import type { ReactElement } from 'react';
import { type LayoutRectangle, StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useThemeColors } from '../../theme';

const RADIUS = 16;
const CORNER_LENGTH = 14;
/** Larger than any screen. */
const MASK_SIZE = 10_000;

/** Returns the SVG commands of each rounded corner, clockwise from the top left. */
function buildCorners({ x, y, width, height }: LayoutRectangle): string[] {
  const [right, bottom] = [x + width, y + height];
  const reach = RADIUS + CORNER_LENGTH;
  const arc = `a${RADIUS} ${RADIUS} 0 0 1`;
  return [
    `${x} ${y + reach} V${y + RADIUS} ${arc} ${RADIUS} ${-RADIUS} H${x + reach}`,
    `${right - reach} ${y} H${right - RADIUS} ${arc} ${RADIUS} ${RADIUS} V${y + reach}`,
    `${right} ${bottom - reach} V${bottom - RADIUS} ${arc} ${-RADIUS} ${RADIUS} H${right - reach}`,
    `${x + reach} ${bottom} H${x + RADIUS} ${arc} ${-RADIUS} ${-RADIUS} V${bottom - reach}`,
  ];
}

interface FramingBoxProps {
  area: LayoutRectangle;
  hasMatch: boolean;
}

/** Dims the camera outside `area`, and marks its corners. */
export function FramingBox({ area, hasMatch }: FramingBoxProps): ReactElement {
  const colors = useThemeColors();
  const corners = buildCorners(area);
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill} aria-hidden>
      <Path
        d={`M0 0 H${MASK_SIZE} V${MASK_SIZE} H0 Z M${corners.join(' L')} Z`}
        fill={colors.mediaBackground}
        fillOpacity={0.55}
        fillRule="evenodd"
      />
      <Path
        d={`M${corners.join(' M')}`}
        fill="none"
        stroke={hasMatch ? colors.success : colors.accent}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </Svg>
  );
}
