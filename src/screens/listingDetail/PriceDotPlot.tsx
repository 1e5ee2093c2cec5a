import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { t } from '../../i18n';
import { buildPricePlot } from '../../services/listings/pricePlot';
import { createThemedStyles, radii, spacing, useThemeColors } from '../../theme';
import { formatDollars } from '../../utils/format';

const AXIS_HEIGHT = 24;
const AXIS_Y = AXIS_HEIGHT / 2;
/** Percent of the width at each end, so that a dot there is not cut off. */
const AXIS_INSET = 4;

interface PriceDotPlotProps {
  price: number;
  medianPrice: number;
  comparablePrices: number[];
}

export function PriceDotPlot({
  price,
  medianPrice,
  comparablePrices,
}: PriceDotPlotProps): ReactElement {
  const styles = useStyles();
  const colors = useThemeColors();
  const { lowest, highest, getPosition } = buildPricePlot(price, comparablePrices);
  const getX = (value: number) => `${AXIS_INSET + (100 - 2 * AXIS_INSET) * getPosition(value)}%`;
  const medianX = getX(medianPrice);
  const label = t('listings.price.plotLabel', {
    price: formatDollars(price),
    lowest: formatDollars(Math.min(...comparablePrices)),
    middle: formatDollars(medianPrice),
    highest: formatDollars(Math.max(...comparablePrices)),
  });

  return (
    <View accessible role="img" aria-label={label} style={styles.plot}>
      <Svg width="100%" height={AXIS_HEIGHT}>
        <Line x1={0} x2="100%" y1={AXIS_Y} y2={AXIS_Y} stroke={colors.border} strokeWidth={2} />
        {comparablePrices.map((value, index) => (
          <Circle key={index} cx={getX(value)} cy={AXIS_Y} r={4} fill={colors.chartBar} />
        ))}
        <Line x1={medianX} x2={medianX} y1={0} y2="100%" stroke={colors.text} strokeWidth={2} />
        <Circle
          cx={getX(price)}
          cy={AXIS_Y}
          r={9}
          fill={colors.accent}
          stroke={colors.surface}
          strokeWidth={2}
        />
      </Svg>
      <View style={styles.ends}>
        <PlotLabel text={formatDollars(lowest)} />
        <PlotLabel text={formatDollars(highest)} />
      </View>
      <View style={styles.legend}>
        <View style={styles.legendItem}>
          <View style={styles.carMarker} />
          <PlotLabel text={t('listings.price.thisCar')} />
        </View>
        <View style={styles.legendItem}>
          <View style={styles.medianMarker} />
          <PlotLabel text={t('listings.price.middle', { amount: formatDollars(medianPrice) })} />
        </View>
      </View>
    </View>
  );
}

function PlotLabel({ text }: { text: string }) {
  return (
    <AppText variant="caption" color="textMuted">
      {text}
    </AppText>
  );
}

const useStyles = createThemedStyles((colors) => ({
  plot: { gap: 3 },
  ends: { flexDirection: 'row', justifyContent: 'space-between' },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  carMarker: { width: 10, height: 10, borderRadius: radii.pill, backgroundColor: colors.accent },
  medianMarker: { width: 2, height: 12, backgroundColor: colors.text },
}));
