import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { buildPhotoUrl } from '../../../api/listings';
import { AppText } from '../../../components/AppText';
import { useServices } from '../../../hooks/useServices';
import { t } from '../../../i18n';
import { fitPhoto } from '../../../services/listings/zoom';
import { useThemeColors } from '../../../theme';
import { PHOTO_ASPECT_RATIO } from '../../listings/ListingPhoto';
import { useZoomGesture, type ZoomOptions } from './useZoomGesture';

interface ZoomablePhotoProps extends Omit<ZoomOptions, 'photo'> {
  path: string;
  label: string;
}

export function ZoomablePhoto({ path, label, ...options }: ZoomablePhotoProps): ReactElement {
  const { apiClient } = useServices();
  const colors = useThemeColors();
  const [aspectRatio, setAspectRatio] = useState<number>();
  const [hasFailed, setHasFailed] = useState(false);
  const photo = fitPhoto(aspectRatio ?? PHOTO_ASPECT_RATIO, options.viewport);
  const { gesture, zoomStyle } = useZoomGesture({ ...options, photo });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[styles.page, options.viewport]}>
        {hasFailed && <AppText color="textMuted">{t('listings.photoFailed')}</AppText>}
        {!hasFailed && !aspectRatio && <ActivityIndicator color={colors.textMuted} aria-hidden />}
        {!hasFailed && (
          <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
            <Image
              source={buildPhotoUrl(apiClient, path)}
              accessible
              accessibilityLabel={label}
              contentFit="contain"
              // By default the photo is decoded at the view's size, and would blur when zoomed.
              allowDownscaling={false}
              draggable={false}
              onLoad={({ source }) => setAspectRatio(source.width / source.height)}
              onError={() => setHasFailed(true)}
              style={StyleSheet.absoluteFill}
            />
          </Animated.View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  page: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
