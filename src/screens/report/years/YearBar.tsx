import { type ReactElement, useId } from 'react';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import type { BarStyle } from '../../../services/years/yearBars';
import { type ColorName, useThemeColors } from '../../../theme';

interface YearBarProps {
  height: number;
  color: ColorName;
  barStyle: BarStyle;
  radius?: number;
}

/** One bar, as wide as its parent. */
export function YearBar({ height, color, barStyle, radius = 2 }: YearBarProps): ReactElement {
  const colors = useThemeColors();
  const patternId = useId();
  const paint = {
    solid: { fill: colors[color] },
    incomplete: { fill: 'none', stroke: colors[color] },
    open: { fill: colors[color], fillOpacity: 0.4, stroke: colors[color] },
    hatched: { fill: `url(#${patternId})` },
    unknown: { fill: 'none', stroke: colors.textMuted, strokeDasharray: '3 3' },
  }[barStyle];
  return (
    <Svg width="100%" height={height}>
      {barStyle === 'hatched' && (
        <Defs>
          <Pattern id={patternId} width={6} height={6} patternUnits="userSpaceOnUse">
            <Path d="M-1 1l2-2M0 6l6-6M5 7l2-2" stroke={colors.chartBar} strokeWidth={1.6} />
          </Pattern>
        </Defs>
      )}
      <Rect
        x="8%"
        y={0.5}
        width="84%"
        height={height - 1}
        rx={Math.min(radius, height / 2)}
        {...paint}
      />
    </Svg>
  );
}
