import { type ReactElement, type ReactNode, useState } from 'react';
import { View, type ViewProps } from 'react-native';
import type { Schemas } from '../../../api/types';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { t } from '../../../i18n';
import { isUrgent } from '../../../services/report/recalls';
import { createThemedStyles, spacing } from '../../../theme';
import { formatDate } from '../../../utils/format';
import { URGENT_ICONS } from '../icons';
import { BadgeRow, Caption, Notice } from '../section/SectionText';

type Recall = Schemas['Recall'];

function RecallBadges({ recall }: { recall: Recall }): ReactNode {
  const { isDoNotDrive, isParkOutside, isAftermarket, variantNames } = recall;
  const names = variantNames.join(', ');
  if (!isUrgent(recall) && !isAftermarket && !names) return null;
  return (
    <BadgeRow>
      {isDoNotDrive && (
        <Badge label={t('common.doNotDrive')} color="danger" icon={URGENT_ICONS.doNotDrive} />
      )}
      {isParkOutside && (
        <Badge label={t('common.parkOutside')} color="danger" icon={URGENT_ICONS.parkOutside} />
      )}
      {isAftermarket && <Badge label={t('report.recalls.aftermarket')} icon="wrench" />}
      {names ? <Badge label={t('report.recalls.variant', { names })} color="info" /> : null}
    </BadgeRow>
  );
}

function Paragraph({ label, text }: { label?: string; text: string }): ReactNode {
  if (!text) return null;
  return (
    <View>
      {label ? (
        <AppText variant="captionStrong" color="textMuted">
          {label}
        </AppText>
      ) : null}
      <AppText selectable>{text}</AppText>
    </View>
  );
}

interface RecallCardProps extends Pick<ViewProps, 'onLayout'> {
  recall: Recall;
  isInitiallyExpanded: boolean;
}

export function RecallCard({
  recall,
  isInitiallyExpanded,
  onLayout,
}: RecallCardProps): ReactElement {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  return (
    <Card onLayout={onLayout} style={[styles.card, isUrgent(recall) && styles.urgentCard]}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <View style={styles.titles}>
          <RecallBadges recall={recall} />
          <View>
            <AppText variant="heading">{recall.component}</AppText>
            <Caption>
              {recall.reportDate && `${formatDate(recall.reportDate)} · `}
              <AppText variant="mono" color="textMuted">
                {recall.campaignId}
              </AppText>
            </Caption>
          </View>
          {!isExpanded && recall.consequence ? (
            <AppText variant="caption" numberOfLines={2}>
              {recall.consequence}
            </AppText>
          ) : null}
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={13} color="textMuted" />
      </Touchable>
      {isExpanded && (
        <View style={styles.details}>
          {recall.isAftermarket && <Notice message={t('report.recalls.aftermarketNote')} />}
          <Paragraph text={recall.summary} />
          <Paragraph label={t('report.recalls.consequence')} text={recall.consequence} />
          <Paragraph label={t('report.recalls.remedy')} text={recall.remedy} />
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: 0 },
  urgentCard: { borderColor: colors.danger },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  titles: { flex: 1, gap: spacing.sm },
  details: { gap: 10, padding: spacing.lg, paddingTop: 0, marginTop: -6 },
}));
