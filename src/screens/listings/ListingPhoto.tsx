import { Image, type ImageLoadEventData } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { buildPhotoUrl } from '../../api/listings';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { createThemedStyles, spacing } from '../../theme';

export const PHOTO_ASPECT_RATIO = 1.6;
/** Filling the frame with a photo outside this range would cut off part of the car. */
const CROPPABLE_ASPECT_RATIOS = { minimum: 1.25, maximum: 1.85 };

interface ListingPhotoProps {
  path: string | null | undefined;
  /** A smaller copy that is shown first, and that stays if `path` does not load. */
  previewPath?: string | null;
}

/** Fills its parent. A portrait or panoramic photo is shown whole, over a blurred copy. */
export function ListingPhoto({ path, previewPath }: ListingPhotoProps): ReactElement {
  const styles = useStyles();
  const { apiClient } = useServices();
  const isOnline = useIsOnline();
  // These hold a path rather than a flag, because the list reuses a row for another car.
  const [failure, setFailure] = useState<{ path: string; wasOnline: boolean }>();
  const [uncroppedPath, setUncroppedPath] = useState<string>();

  if (!path) return <MissingPhoto icon="camera" label={t('listings.noPhoto')} />;
  // A photo that failed is requested again when the connection changes.
  if (failure?.path === path && failure.wasOnline === isOnline) {
    if (previewPath) return <ListingPhoto path={previewPath} />;
    return <MissingPhoto icon="image" label={t('listings.photoFailed')} />;
  }

  function handleLoad({ source }: ImageLoadEventData) {
    setFailure(undefined);
    const aspectRatio = source.width / source.height;
    const { minimum, maximum } = CROPPABLE_ASPECT_RATIOS;
    if (path && (aspectRatio < minimum || aspectRatio > maximum)) setUncroppedPath(path);
  }

  const imageProps = {
    source: buildPhotoUrl(apiClient, path),
    recyclingKey: path,
    accessibilityLabel: '',
    draggable: false,
    style: StyleSheet.absoluteFill,
  };
  return (
    <View aria-hidden style={styles.frame}>
      {path === uncroppedPath && <Image {...imageProps} blurRadius={24} />}
      <Image
        {...imageProps}
        contentFit={path === uncroppedPath ? 'contain' : 'cover'}
        placeholder={previewPath ? { uri: buildPhotoUrl(apiClient, previewPath) } : null}
        placeholderContentFit="cover"
        onLoad={handleLoad}
        onError={() => setFailure({ path, wasOnline: isOnline })}
      />
    </View>
  );
}

function MissingPhoto({ icon, label }: { icon: IconName; label: string }) {
  return (
    <View style={useStyles().frame}>
      <Icon name={icon} size={32} color="chartBar" />
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    overflow: 'hidden',
    backgroundColor: colors.surfaceRaised,
  },
}));
