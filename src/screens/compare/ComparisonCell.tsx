import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Icon, type IconName } from '../../components/Icon';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { Stars } from '../../components/Stars';
import { Touchable } from '../../components/Touchable';
import { t } from '../../i18n';
import type { Cell } from '../../services/compare/comparison';
import { formatCell } from '../../services/compare/comparisonText';
import { fonts, spacing } from '../../theme';
import { URGENT_ICONS } from '../report/icons';

interface CellProps {
  cell: Cell;
  isCompact: boolean;
}

interface ComparisonCellProps extends CellProps {
  carName: string;
  rowLabel: string;
  onEdit: () => void;
}

export function ComparisonCell({
  carName,
  rowLabel,
  onEdit,
  ...props
}: ComparisonCellProps): ReactElement {
  const { cell } = props;
  const label = t('compare.cellLabel', { name: carName, row: rowLabel, value: formatCell(cell) });

  switch (cell.status) {
    case 'loading':
      return (
        <Skeleton style={styles.skeleton}>
          <SkeletonBlock width="70%" height={16} />
        </Skeleton>
      );
    case 'failed':
      return (
        <Touchable aria-label={t('compare.retryLabel', { cell: label })} onPress={cell.retry}>
          <CellValue {...props} />
          <ActionText icon="arrows-rotate" label={t('common.retry')} />
        </Touchable>
      );
    case 'editable':
      return (
        <Touchable
          aria-label={t('compare.editLabel', { cell: label })}
          onPress={onEdit}
          style={styles.editable}
        >
          {cell.isMissing ? (
            <ActionText icon="plus" label={t('compare.add')} />
          ) : (
            <>
              <CellValue {...props} />
              {!props.isCompact && <Icon name="pen" size={10} color="textMuted" />}
            </>
          )}
        </Touchable>
      );
    case 'ready':
      return (
        <View accessible role="group" aria-label={label}>
          <LoadedContent {...props} />
        </View>
      );
  }
}

function LoadedContent({ cell, isCompact }: CellProps) {
  return (
    <View style={styles.content}>
      <View style={[styles.figures, isCompact && styles.compactFigures]}>
        {cell.starCount ? (
          <Stars count={cell.starCount} size={isCompact ? 13 : 16} />
        ) : (
          <CellValue cell={cell} isCompact={isCompact} />
        )}
        {cell.urgentKinds?.map((kind) => (
          <Badge
            key={kind}
            color="danger"
            icon={isCompact ? undefined : URGENT_ICONS[kind]}
            label={t(`common.${kind}`)}
          />
        ))}
      </View>
      {cell.detail ? (
        <AppText variant="label" color="textMuted" style={styles.detail}>
          {cell.detail}
        </AppText>
      ) : null}
    </View>
  );
}

function CellValue({ cell, isCompact }: CellProps) {
  // Words are set smaller than numbers, so that the longest fits a column.
  const isNumber = /^[$\d]/.test(cell.value);
  const numberVariant = isCompact ? 'body' : 'heading';
  const wordVariant = isCompact ? 'caption' : 'body';
  return (
    <AppText
      variant={isNumber ? numberVariant : wordVariant}
      color={cell.isMissing ? 'textMuted' : 'text'}
      style={styles.value}
    >
      {cell.value}
    </AppText>
  );
}

function ActionText({ icon, label }: { icon: IconName; label: string }) {
  return (
    <View style={styles.action}>
      <Icon name={icon} size={12} color="accentText" />
      <AppText variant="captionStrong" color="accentText">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingVertical: 3 },
  // The negative margin keeps a 44-point target from making the row taller than the others.
  editable: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginVertical: -11 },
  content: { gap: 2 },
  figures: {
    minHeight: 21,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  // Beside its count, a badge would sit closer to the next car's.
  compactFigures: {
    flexDirection: 'column',
    flexWrap: 'nowrap',
    alignItems: 'flex-start',
    justifyContent: 'center',
  },
  value: { flexShrink: 1, fontFamily: fonts.bold },
  detail: { fontFamily: fonts.regular },
  action: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingVertical: 2 },
});
