import type { IconName } from '../../components/Icon';
import type { ReportSection } from '../../navigation/routes';
import type { Severity } from '../../services/report/complaints';
import type { UrgentNotice } from '../../services/report/recalls';

export const SECTION_ICONS: Record<ReportSection, IconName> = {
  overview: 'table-cells-large',
  recalls: 'triangle-exclamation',
  complaints: 'comment-dots',
  ratings: 'shield-halved',
  fuel: 'gas-pump',
  years: 'chart-column',
};

export const URGENT_ICONS: Record<UrgentNotice['kind'], IconName> = {
  doNotDrive: 'ban',
  parkOutside: 'fire',
};

export const SEVERITY_ICONS: Record<Severity, IconName> = {
  crash: 'car-burst',
  fire: 'fire',
  injury: 'user-injured',
  death: 'circle-exclamation',
};
