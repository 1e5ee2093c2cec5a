import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Carousel } from 'react-native-reanimated-carousel';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { t } from '../../../i18n';
import { createThemedStyles, sizes, spacing, ThemeContext } from '../../../theme';
import { FullScreenModal } from '../FullScreenModal';
import { ZoomablePhoto } from './ZoomablePhoto';
import { usePhotoPager } from './usePhotoPager';

interface PhotoViewerProps {
  paths: string[];
  initialIndex: number;
  onClose: (lastIndex: number) => void;
}

export function PhotoViewer({ paths, initialIndex, onClose }: PhotoViewerProps): ReactElement {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { index, count, showPhoto, carouselProps } = usePhotoPager(paths, initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const close = () => onClose(index);

  return (
    <FullScreenModal label={t('listings.gallery.viewer')} animationType="fade" onClose={close}>
      <ThemeContext value="dark">
        <StatusBar style="light" />
        <View style={styles.viewer}>
          <Carousel
            {...carouselProps}
            loop={false}
            scrollEnabled={!isZoomed}
            style={{ width, height }}
            renderItem={({ item, index: itemIndex }) => (
              <ZoomablePhoto
                path={item}
                label={t('listings.gallery.photo', { number: itemIndex + 1, total: count })}
                viewport={{ width, height }}
                isCurrent={itemIndex === index}
                isZoomed={isZoomed}
                onZoomChange={setIsZoomed}
              />
            )}
          />
          <View style={[styles.bar, { top: 0, paddingTop: insets.top + spacing.xs }]}>
            <IconButton icon="xmark" label={t('common.close')} onPress={close} />
            <AppText variant="bodyStrong" isCentered aria-live="polite" style={styles.counter}>
              {t('listings.gallery.counter', { number: index + 1, total: count })}
            </AppText>
          </View>
          <View style={[styles.bar, { bottom: 0, paddingBottom: insets.bottom + spacing.xs }]}>
            <IconButton
              icon="chevron-left"
              label={t('listings.gallery.previous')}
              disabled={index === 0}
              onPress={() => showPhoto(index - 1)}
            />
            <AppText variant="caption" isCentered style={styles.hint}>
              {t('listings.gallery.zoomHint')}
            </AppText>
            <IconButton
              icon="chevron-right"
              label={t('listings.gallery.next')}
              disabled={index === count - 1}
              onPress={() => showPhoto(index + 1)}
            />
          </View>
        </View>
      </ThemeContext>
    </FullScreenModal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewer: { flex: 1, justifyContent: 'center', backgroundColor: colors.mediaBackground },
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    paddingHorizontal: 6,
    backgroundColor: colors.scrim,
  },
  counter: { flex: 1, marginRight: sizes.touchTarget },
  hint: { flex: 1 },
}));
