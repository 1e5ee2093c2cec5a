import type { ReactElement } from 'react';
import type { ApiError } from '../../../api/ApiError';
import { Button } from '../../../components/Button';
import { FailureCard, StateCard } from '../../../components/StateCard';
import { useDeviceActions } from '../../../hooks/useDeviceActions';
import { t } from '../../../i18n';
import {
  AGENCY_PAGE_URLS,
  type DataSection,
  formatFailureCause,
  getAgencyName,
} from '../../../services/report/sections';
import { formatModelName } from '../../../services/vehicle/vehicleText';
import { useReport, useReportNavigation } from '../ReportContext';

/** Opens the agency's own search. For recalls it first copies the VIN, which that page asks for. */
export function AgencyButton({ section }: { section: DataSection }): ReactElement {
  const { vin } = useReport().query;
  const { openPage, openNhtsaRecallCheck } = useDeviceActions();
  const label =
    section === 'recalls' && vin
      ? t('report.source.checkVin')
      : t('report.source.check', { agency: getAgencyName(section) });
  return (
    <Button
      role="link"
      variant="secondary"
      label={label}
      trailingIcon="arrow-up-right-from-square"
      onPress={() =>
        section === 'recalls' ? openNhtsaRecallCheck(vin) : openPage(AGENCY_PAGE_URLS[section])
      }
    />
  );
}

export function UnmatchedCard({ section }: { section: DataSection }): ReactElement {
  const navigation = useReportNavigation();
  const { query } = useReport();
  const openPicker = () =>
    navigation.push('Picker', {
      year: query.year,
      make: query.make,
      model: formatModelName(query),
    });
  const message = t('report.unmatched.message', {
    agency: getAgencyName(section),
    caveat: t(`report.caveats.${section}`),
  });
  return (
    <StateCard
      icon="magnifying-glass"
      iconColor="accentText"
      title={t('report.unmatched.title')}
      message={message}
    >
      <AgencyButton section={section} />
      <Button variant="text" label={t('home.lookUp')} onPress={openPicker} />
    </StateCard>
  );
}

interface SectionFailureProps {
  section: DataSection;
  error: ApiError;
  onRetry: () => void;
}

export function SectionFailure({ section, error, onRetry }: SectionFailureProps): ReactElement {
  const cause = formatFailureCause(error, getAgencyName(section));
  return (
    <FailureCard
      title={t(`report.failure.titles.${section}`)}
      message={`${cause} ${t(`report.caveats.${section}`)}`}
      isOffline={error.kind === 'offline'}
      onRetry={onRetry}
    />
  );
}
