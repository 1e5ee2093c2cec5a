import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { createThemedStyles, spacing } from '../../theme';
import { PHOTO_ASPECT_RATIO } from './ListingPhoto';

export function ListingSkeleton({ cardCount }: { cardCount: number }): ReactElement {
  const styles = useStyles();
  return (
    <Skeleton>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} style={styles.card}>
          <View style={styles.photo} />
          <View style={styles.body}>
            <SkeletonBlock width="60%" height={18} />
            <SkeletonBlock width="35%" height={24} />
            <SkeletonBlock width="85%" />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: 0 },
  photo: { aspectRatio: PHOTO_ASPECT_RATIO, backgroundColor: colors.border },
  body: { gap: spacing.md, padding: spacing.lg },
}));
