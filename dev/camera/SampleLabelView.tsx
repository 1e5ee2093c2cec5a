import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { type LayoutRectangle, StyleSheet, Text, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { fonts } from '../../src/theme';

const INK = '#15171a';
const PAPER = '#dcdbd0';
const DOOR_COLORS = ['#4d5563', '#262b33'] as const;
const TORCH_COLORS = ['#8d95a3', '#4d5563'] as const;
const LABEL_INSET = 8;

interface SampleLabelViewProps {
  text: string | null;
  area: LayoutRectangle;
  isTorchOn: boolean;
}

/** A drawn door jamb, with a label in `area` unless `text` is null. */
export function SampleLabelView({ text, area, isTorchOn }: SampleLabelViewProps): ReactElement {
  const bounds = {
    left: area.x + LABEL_INSET,
    top: area.y + LABEL_INSET,
    width: area.width - 2 * LABEL_INSET,
    height: area.height - 2 * LABEL_INSET,
  };
  return (
    <LinearGradient
      aria-hidden
      colors={isTorchOn ? TORCH_COLORS : DOOR_COLORS}
      style={StyleSheet.absoluteFill}
    >
      {text !== null && (
        <View style={[styles.label, bounds]}>
          <Text allowFontScaling={false} style={[styles.text, { fontSize: bounds.width / 15.5 }]}>
            {text}
          </Text>
          <Svg width="100%" height={bounds.height * 0.4}>
            <Line
              x2="100%"
              stroke={INK}
              strokeWidth={bounds.height}
              strokeDasharray="2 2 5 2 2 4 3 2 2 2 5 3 2 2 3 4 2 2 5"
            />
          </Svg>
        </View>
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 16,
    borderRadius: 10,
    backgroundColor: PAPER,
  },
  text: { color: INK, fontFamily: fonts.mono },
});
