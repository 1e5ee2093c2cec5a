import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Carousel } from 'react-native-reanimated-carousel';
import { t } from '../../../i18n';
import { sizes, spacing } from '../../../theme';
import { ListingPhoto, PHOTO_ASPECT_RATIO } from '../../listings/ListingPhoto';
import { PhotoBadge } from '../../listings/PhotoBadge';
import { OverlayButton } from './OverlayButton';
import { PhotoViewer } from './PhotoViewer';
import { usePhotoPager } from './usePhotoPager';

/** A finger that moves further than this many points is swiping or scrolling. */
const MAX_TAP_DISTANCE = 10;

interface GalleryProps {
  paths: string[];
  /** The first photo at the list's size, which the device already has. */
  cardPath: string | null;
}

export function Gallery({ paths, cardPath }: GalleryProps): ReactElement {
  if (paths.length > 0) return <PagedGallery paths={paths} cardPath={cardPath} />;
  return (
    <View style={styles.missing}>
      <ListingPhoto path={null} />
    </View>
  );
}

function PagedGallery({ paths, cardPath }: GalleryProps) {
  const width = Math.min(useWindowDimensions().width, sizes.maxContentWidth);
  const { index, count, showPhoto, carouselProps } = usePhotoPager(paths);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const openViewer = () => setIsViewerOpen(true);
  const tap = Gesture.Tap().maxDistance(MAX_TAP_DISTANCE).runOnJS(true).onStart(openViewer);
  const position = { number: index + 1, total: count };

  function closeViewer(lastIndex: number) {
    showPhoto(lastIndex, false);
    setIsViewerOpen(false);
  }

  return (
    <View style={styles.gallery}>
      <GestureDetector gesture={tap} touchAction="pan-y">
        <View collapsable={false}>
          <Carousel
            {...carouselProps}
            loop={false}
            style={{ width, height: width / PHOTO_ASPECT_RATIO }}
            renderItem={({ item }) => (
              <ListingPhoto path={item} previewPath={item === paths[0] ? cardPath : null} />
            )}
          />
        </View>
      </GestureDetector>
      <OverlayButton
        icon="up-right-and-down-left-from-center"
        label={t('listings.gallery.openPhoto', position)}
        onPress={openViewer}
        style={styles.enlarge}
      />
      {index > 0 && (
        <OverlayButton
          icon="chevron-left"
          label={t('listings.gallery.previous')}
          onPress={() => showPhoto(index - 1)}
          style={styles.previous}
        />
      )}
      {index < count - 1 && (
        <OverlayButton
          icon="chevron-right"
          label={t('listings.gallery.next')}
          onPress={() => showPhoto(index + 1)}
          style={styles.next}
        />
      )}
      <PhotoBadge
        text={t('listings.gallery.counter', position)}
        label={t('listings.gallery.photo', position)}
      />
      {isViewerOpen && <PhotoViewer paths={paths} initialIndex={index} onClose={closeViewer} />}
    </View>
  );
}

const styles = StyleSheet.create({
  missing: { aspectRatio: 2.4 },
  gallery: { justifyContent: 'center' },
  enlarge: { position: 'absolute', top: spacing.xs, right: spacing.xs },
  previous: { position: 'absolute', left: spacing.xs },
  next: { position: 'absolute', right: spacing.xs },
});
