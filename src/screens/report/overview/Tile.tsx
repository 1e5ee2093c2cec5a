import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { TouchableCard } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { Stars } from '../../../components/Stars';
import { t } from '../../../i18n';
import type { DataSection } from '../../../services/report/sections';
import type { Summary } from '../../../services/report/summaries';
import { spacing } from '../../../theme';
import { useReport } from '../ReportContext';
import { SECTION_ICONS } from '../icons';
import { Caption } from '../section/SectionText';
import type { SummarizedSection } from '../useSummaries';

function TileSummary({ summary, isSentence }: { summary: Summary; isSentence: boolean }) {
  const { value, suffix, detail, note, starCount, isMissing } = summary;
  if (starCount !== undefined) {
    return (
      <View>
        <View aria-hidden style={styles.value}>
          <Stars count={starCount} size={18} />
        </View>
        <Caption>{value}</Caption>
        {note ? <Caption>{note}</Caption> : null}
      </View>
    );
  }
  const figureVariant = isSentence ? 'bodyStrong' : 'title';
  return (
    <View>
      <View style={styles.value}>
        <AppText
          variant={isMissing ? 'heading' : figureVariant}
          color={isMissing ? 'textMuted' : 'text'}
        >
          {value}
          {suffix ? (
            <AppText variant="captionStrong" color="textMuted">{` ${suffix}`}</AppText>
          ) : null}
        </AppText>
      </View>
      {detail ? <Caption>{detail}</Caption> : null}
      {note ? <Caption>{note}</Caption> : null}
    </View>
  );
}

function TileFailure({ isOffline }: { isOffline: boolean }) {
  return (
    <View>
      <View style={styles.value}>
        <AppText variant="heading" color="textMuted">
          {t(isOffline ? 'report.overview.offline' : 'common.didNotLoad')}
        </AppText>
      </View>
      <View style={styles.row}>
        <Icon name="arrows-rotate" size={12} color="accentText" />
        <AppText variant="captionStrong" color="accentText">
          {t('common.retry')}
        </AppText>
      </View>
    </View>
  );
}

interface TileProps extends SummarizedSection<unknown> {
  section: DataSection;
  /** Shown under the summary. */
  footer?: ReactNode;
  /** Shown beside the summary. */
  trailing?: ReactNode;
}

/** A section's summary. A press opens the section, or retries it if it failed. */
export function Tile({ section, state, summary, footer, trailing }: TileProps): ReactElement {
  const { setFocus } = useReport();
  const handlePress = state.status === 'failed' ? state.retry : () => setFocus({ section });
  return (
    <TouchableCard onPress={handlePress} style={styles.tile}>
      <View style={styles.body}>
        <View style={styles.row}>
          <Icon name={SECTION_ICONS[section]} size={14} color="accentText" />
          <AppText variant="captionStrong" color="textMuted" style={styles.label}>
            {t(`report.sectionTitles.${section}`)}
          </AppText>
        </View>
        {summary && <TileSummary summary={summary} isSentence={section === 'years'} />}
        {state.status === 'failed' && <TileFailure isOffline={state.error.kind === 'offline'} />}
        {state.status === 'loading' && (
          <Skeleton style={styles.skeleton}>
            <SkeletonBlock width="50%" height={22} />
            <SkeletonBlock width="80%" />
          </Skeleton>
        )}
        {footer}
      </View>
      {trailing}
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexDirection: 'row', gap: spacing.md, padding: 14 },
  body: { flex: 1, gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flexShrink: 1 },
  value: { minHeight: 28, justifyContent: 'center' },
  skeleton: { gap: 6, paddingTop: spacing.xs },
});
