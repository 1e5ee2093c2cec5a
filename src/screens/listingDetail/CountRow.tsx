import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import type { ResourceState } from '../../hooks/useResource';
import { t } from '../../i18n';
import type { CountDescription } from '../../services/listings/modelYearCounts';
import { formatSavedOn } from '../../services/share/savedOnText';
import { radii, spacing } from '../../theme';
import { joinParts } from '../../utils/format';
import { SECTION_ICONS } from '../report/icons';

export type CountSection = 'recalls' | 'complaints';

const COLORS = { urgent: 'danger', normal: 'accentText', unknown: 'textMuted' } as const;

interface CountRowProps<Data> {
  section: CountSection;
  state: ResourceState<Data>;
  describe: (data: Data) => CountDescription;
  onPress: () => void;
}

export function CountRow<Data>({
  section,
  state,
  describe,
  onPress,
}: CountRowProps<Data>): ReactElement {
  if (state.status !== 'ready') {
    return <PendingCountRow section={section} status={state.status} onRetry={state.retry} />;
  }
  const { title, detail, tone } = describe(state.data);

  return (
    <ListRow
      leading={<IconCircle icon={SECTION_ICONS[section]} color={COLORS[tone]} />}
      title={title}
      subtitle={joinParts([detail, formatSavedOn(state.savedAt)])}
      onPress={onPress}
    />
  );
}

interface PendingCountRowProps {
  section: CountSection;
  status: 'loading' | 'failed';
  onRetry: () => void;
}

export function PendingCountRow({ section, status, onRetry }: PendingCountRowProps): ReactElement {
  if (status === 'failed') {
    return (
      <ListRow
        leading={<IconCircle icon="cloud" color="danger" />}
        title={t(`listings.counts.${section}.failed`)}
        subtitle={t('listings.counts.retry')}
        pressIcon="arrows-rotate"
        onPress={onRetry}
      />
    );
  }
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width={36} height={36} borderRadius={radii.pill} />
      <View style={styles.lines}>
        <SkeletonBlock width="40%" />
        <SkeletonBlock width="60%" height={12} />
      </View>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: {
    minHeight: 63,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
  },
  lines: { flex: 1, gap: spacing.sm },
});
