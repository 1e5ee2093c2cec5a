import type { ReactElement } from 'react';
import type { Schemas } from '../../../api/types';
import { Badge } from '../../../components/Badge';
import { t } from '../../../i18n';
import { listReportedSeverities, type Severity } from '../../../services/report/complaints';
import { SEVERITY_ICONS } from '../icons';
import { BadgeRow, Caption, Headline, Notice } from '../section/SectionText';

export function SeverityBadge({
  severity,
  label,
}: {
  severity: Severity;
  label: string;
}): ReactElement {
  const color = severity === 'injury' ? 'accentText' : 'danger';
  return <Badge label={label} color={color} icon={SEVERITY_ICONS[severity]} />;
}

export function ComplaintTotals({
  totals,
}: {
  totals: Schemas['ComplaintsResponse'];
}): ReactElement {
  const { totalCount, severityCounts, mayBeIncomplete } = totals;
  const severities = listReportedSeverities(severityCounts);
  return (
    <>
      <Headline title={t('report.complaints.heading', { count: totalCount })}>
        <Caption>{t('report.complaints.caveat')}</Caption>
      </Headline>
      {mayBeIncomplete && <Notice message={t('report.complaints.incompleteNotice')} />}
      {severities.length > 0 && (
        <BadgeRow>
          {severities.map((severity) => (
            <SeverityBadge
              key={severity}
              severity={severity}
              label={t(`report.complaints.severityCounts.${severity}`, {
                count: severityCounts[severity],
              })}
            />
          ))}
        </BadgeRow>
      )}
    </>
  );
}
