import { useRecyclingState } from '@shopify/flash-list';
import { memo, type ReactElement, type ReactNode } from 'react';
import type { Schemas } from '../../../api/types';
import { AppText } from '../../../components/AppText';
import { Card, TouchableCard } from '../../../components/Card';
import { t } from '../../../i18n';
import { buildExcerpt, splitAtMatch } from '../../../services/report/complaintSearch';
import { formatComplaintDates, listComplaintFlags } from '../../../services/report/complaints';
import { createThemedStyles, fonts, getTint, spacing } from '../../../theme';
import { joinParts } from '../../../utils/format';
import { BadgeRow, Caption } from '../section/SectionText';
import { SeverityBadge } from './ComplaintTotals';

function ComplaintFlags({ complaint }: { complaint: Schemas['Complaint'] }): ReactNode {
  const flags = listComplaintFlags(complaint);
  if (flags.length === 0) return null;
  return (
    <BadgeRow>
      {flags.map((flag) => (
        <SeverityBadge key={flag.severity} {...flag} />
      ))}
    </BadgeRow>
  );
}

interface ComplaintCardProps {
  complaint: Schemas['Complaint'];
  /** Highlighted, and kept inside the excerpt. */
  search: string;
}

export const ComplaintCard = memo(function ComplaintCard({
  complaint,
  search,
}: ComplaintCardProps): ReactElement {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [complaint.id]);
  const excerpt = buildExcerpt(complaint.summary, search);
  const isExpandable = excerpt !== complaint.summary;
  const [before, match, after] = splitAtMatch(isExpanded ? complaint.summary : excerpt, search);
  const dates = formatComplaintDates(complaint);

  const content = (
    <>
      <AppText variant="bodyStrong" style={styles.bold}>
        {joinParts(complaint.components.map((component) => t(`components.${component}`)))}
      </AppText>
      <ComplaintFlags complaint={complaint} />
      <AppText>
        {before}
        {match ? <AppText style={[styles.bold, styles.match]}>{match}</AppText> : null}
        {after}
        {isExpandable && (
          <AppText color="accentText" style={styles.bold}>
            {` ${t(isExpanded ? 'report.complaints.less' : 'report.complaints.more')}`}
          </AppText>
        )}
      </AppText>
      {dates ? <Caption>{dates}</Caption> : null}
    </>
  );

  return isExpandable ? (
    <TouchableCard
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      style={styles.card}
    >
      {content}
    </TouchableCard>
  ) : (
    <Card style={styles.card}>{content}</Card>
  );
});

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 6, marginBottom: spacing.md },
  bold: { fontFamily: fonts.bold },
  match: { backgroundColor: getTint(colors.accent) },
}));
