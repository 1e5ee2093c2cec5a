import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { spacing } from '../../../theme';
import { TileRow } from './TileRow';

function TileSkeleton() {
  return (
    <Card style={styles.tile}>
      <SkeletonBlock width="55%" height={12} />
      <SkeletonBlock width="40%" height={22} />
      <SkeletonBlock width="80%" height={12} />
    </Card>
  );
}

export function OverviewSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock width="60%" height={24} />
      <SkeletonBlock width="45%" />
      <TileRow first={<TileSkeleton />} second={<TileSkeleton />} />
      <TileRow first={<TileSkeleton />} second={<TileSkeleton />} />
      <TileSkeleton />
    </Skeleton>
  );
}

const styles = StyleSheet.create({ tile: { gap: spacing.sm } });
