import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path, Rect, Text } from 'react-native-svg';
import { VehicleArt } from '../../components/VehicleArt';
import { t } from '../../i18n';
import { colorsByScheme, createThemedStyles, fonts, radii } from '../../theme';

// The plate, the label and the paper are objects, so their colours do not follow the theme.
const { accent, onAccent, surface: paper, text: ink, border: faintInk } = colorsByScheme.light;

const WIDTH = 900;
const HEIGHT = 500;
const BARCODE_DASHES = '3 3 7 3 2 5 5 2 3 6 8 3 2 3';

export function VinLocationsDrawing(): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={t('home.locations.drawing')} style={styles.frame}>
      <View style={styles.car}>
        <VehicleArt bodyStyle="sedan" width="100%" />
      </View>
      <Svg viewBox={`0 0 ${WIDTH} ${HEIGHT}`} style={StyleSheet.absoluteFill} aria-hidden>
        <Pointer path="M180 140 V200 L280 304" x={280} y={304} />
        <G transform="translate(50 78)">
          <Rect width={260} height={62} rx={12} fill={ink} stroke={faintInk} strokeWidth={3} />
          <Circle cx={20} cy={31} r={6} fill={faintInk} />
          <Circle cx={240} cy={31} r={6} fill={faintInk} />
          <VinSample x={130} y={41} color={paper} />
          <Marker number={1} />
        </G>

        <Pointer path="M480 180 V372" x={480} y={372} />
        <G transform="translate(370 46)">
          <Rect width={220} height={136} rx={12} fill={paper} stroke={faintInk} strokeWidth={3} />
          <Path d="M40 26 H196" stroke={faintInk} strokeWidth={9} strokeLinecap="round" />
          <VinSample x={110} y={68} color={ink} />
          <Line
            x1={22}
            x2={198}
            y1={101}
            y2={101}
            stroke={ink}
            strokeWidth={36}
            strokeDasharray={BARCODE_DASHES}
          />
          <Marker number={2} />
        </G>

        <G transform="translate(664 42) rotate(4)">
          <Path d="M0 0 H166 L204 38 V196 H0 Z" fill={paper} stroke={faintInk} strokeWidth={3} />
          <Path d="M166 0 V38 H204 Z" fill={faintInk} />
          <Path
            d="M40 34 H130 M22 64 H182 M22 146 H182 M22 170 H120"
            stroke={faintInk}
            strokeWidth={9}
            strokeLinecap="round"
          />
          <Rect x={10} y={84} width={184} height={42} rx={6} fill={accent} opacity={0.4} />
          <VinSample x={102} y={115} color={ink} />
          <Marker number={3} />
        </G>
      </Svg>
    </View>
  );
}

function Pointer({ path, x, y }: { path: string; x: number; y: number }) {
  return (
    <>
      <Path d={path} fill="none" stroke={accent} strokeWidth={5} strokeLinejoin="round" />
      <Circle cx={x} cy={y} r={26} fill={accent} opacity={0.35} />
      <Circle cx={x} cy={y} r={12} fill={accent} stroke={paper} strokeWidth={4} />
    </>
  );
}

function Marker({ number }: { number: number }) {
  return (
    <G transform="translate(-6 -10)">
      <Circle r={28} fill={accent} />
      <Text y={12} fill={onAccent} fontFamily={fonts.bold} fontSize={34} textAnchor="middle">
        {number}
      </Text>
    </G>
  );
}

function VinSample({ x, y, color }: { x: number; y: number; color: string }) {
  return (
    <Text x={x} y={y} fill={color} fontFamily={fonts.mono} fontSize={28} textAnchor="middle">
      1HGCM56…
    </Text>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    aspectRatio: WIDTH / HEIGHT,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceRaised,
  },
  // Mirrored, to show the driver's side. It covers x 50 to 850 and y 160 to 480 of the drawing.
  car: {
    position: 'absolute',
    top: '32%',
    left: '5.55%',
    right: '5.55%',
    transform: [{ scaleX: -1 }],
  },
}));
