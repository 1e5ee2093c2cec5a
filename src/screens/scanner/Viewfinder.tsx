import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useMemo, useState } from 'react';
import { type LayoutRectangle, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { colorsByScheme, sizes, spacing, ThemeContext } from '../../theme';
import { FramingBox } from './FramingBox';
import { ScanHint } from './ScanHint';
import { ViewfinderBar } from './ViewfinderBar';
import { useIsInForeground } from './useIsInForeground';
import type { ScanSession } from './useScanSession';

const MAX_SCAN_AREA_WIDTH = 460;
const SCAN_AREA_ASPECT_RATIO = 2.7;
/** The share of the screen's height above the box, which keeps it in view over the sheet. */
const SCAN_AREA_TOP_RATIO = 0.19;

function useScanArea(): LayoutRectangle {
  const frame = useSafeAreaFrame();
  const { top } = useSafeAreaInsets();
  return useMemo(() => {
    const width = Math.min(frame.width - 2 * spacing.lg, MAX_SCAN_AREA_WIDTH);
    return {
      x: (frame.width - width) / 2,
      y: top + frame.height * SCAN_AREA_TOP_RATIO,
      width,
      height: width / SCAN_AREA_ASPECT_RATIO,
    };
  }, [frame.width, frame.height, top]);
}

interface ViewfinderProps {
  session: ScanSession;
  isCameraAllowed: boolean;
  onClose: () => void;
  onType: () => void;
  onFailure: () => void;
}

export function Viewfinder({
  session,
  isCameraAllowed,
  onClose,
  onType,
  onFailure,
}: ViewfinderProps): ReactElement {
  const { Camera } = useServices().vinReader;
  const [isTorchOn, setIsTorchOn] = useState(false);
  const scanArea = useScanArea();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.xl;
  const isFocused = useIsFocused();
  const isCameraOn = useIsInForeground() && isFocused && isCameraAllowed;
  const isReading = isCameraOn && session.phase === 'reading';

  return (
    <ThemeContext value="dark">
      <View style={styles.screen}>
        {isFocused && <StatusBar style="light" />}
        {isCameraOn && (
          <Camera
            scanArea={scanArea}
            isTorchOn={isTorchOn}
            isReading={isReading}
            onText={session.handleText}
            onBarcode={session.handleBarcode}
            onFailure={onFailure}
          />
        )}
        <FramingBox area={scanArea} hasMatch={session.phase === 'confirming'} />
        <View style={{ height: scanArea.y + scanArea.height + spacing.xl }}>
          <ViewfinderBar
            isTorchOn={isTorchOn}
            onToggleTorch={() => setIsTorchOn(!isTorchOn)}
            onClose={onClose}
          />
        </View>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.controls, { paddingBottom }]}
        >
          <ScanHint isReading={isReading} />
          <View style={styles.actions}>
            <Button
              variant="secondary"
              icon="image"
              label={t('scanner.choosePhoto')}
              isLoading={session.phase === 'readingPhoto'}
              onPress={session.choosePhoto}
              style={styles.action}
            />
            <Button
              variant="secondary"
              icon="keyboard"
              label={t('scanner.typeInstead')}
              onPress={onType}
              style={styles.action}
            />
          </View>
        </ScrollView>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colorsByScheme.dark.mediaBackground },
  controls: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'space-between',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
