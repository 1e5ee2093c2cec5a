import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { spacing } from '../../../theme';

interface SectionSkeletonProps {
  hasHeadline?: boolean;
  /** The heights of the cards that the loaded section shows. */
  cardHeights: number[];
}

export function SectionSkeleton({ hasHeadline, cardHeights }: SectionSkeletonProps): ReactElement {
  return (
    <Skeleton>
      {hasHeadline && <SkeletonBlock width="55%" height={24} />}
      {hasHeadline && <SkeletonBlock width="85%" />}
      {cardHeights.map((height, index) => (
        <Card key={index} style={[styles.card, { height }]}>
          <SkeletonBlock width="60%" height={16} />
          {height >= 76 && <SkeletonBlock width="40%" height={12} />}
          {height >= 130 && <SkeletonBlock height={height - 86} />}
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
