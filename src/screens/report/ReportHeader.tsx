import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useDeviceActions } from '../../hooks/useDeviceActions';
import { findOldestSavedAt } from '../../hooks/useResource';
import { t } from '../../i18n';
import { listUrgentNotices } from '../../services/report/recalls';
import { buildReportText } from '../../services/report/reportText';
import { DATA_SECTIONS } from '../../services/report/sections';
import { formatShortVehicleTitle } from '../../services/vehicle/vehicleText';
import { MAX_BAR_FONT_SCALE } from '../../theme';
import { SaveButton } from '../garage/SaveButton';
import { useReport, useReportNavigation } from './ReportContext';
import { useAllSummaries } from './useSummaries';

/** The width that the header's three buttons and its padding take. */
const HEADER_CONTROLS_WIDTH = 160;
const AVERAGE_CHARACTER_WIDTH = 8.8;

export function VinSubtitle({ vin }: { vin: string }): ReactElement {
  return (
    <AppText
      variant="mono"
      color="textMuted"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
    >
      {vin}
    </AppText>
  );
}

/** Its subscriptions also make every section load as the report opens, whichever tab is shown. */
function ShareButton(): ReactElement {
  const { chosenQuery } = useReport();
  const { shareText } = useDeviceActions();
  const sections = useAllSummaries();
  const shareReport = () => {
    const urgentNotices = listUrgentNotices(sections.recalls.state.data?.recalls ?? []);
    const savedAt = findOldestSavedAt(DATA_SECTIONS.map((section) => sections[section].state));
    return shareText(buildReportText(chosenQuery, sections, urgentNotices, savedAt));
  };
  return (
    <IconButton icon="arrow-up-from-bracket" label={t('common.share')} onPress={shareReport} />
  );
}

/** Overview names the vehicle itself, so its header does not. */
export function ReportHeader({ isVehicleShown }: { isVehicleShown: boolean }): ReactElement {
  const navigation = useReportNavigation();
  const { chosenQuery } = useReport();
  const { width, fontScale } = useWindowDimensions();
  const maxTitleLength = (width - HEADER_CONTROLS_WIDTH) / (AVERAGE_CHARACTER_WIDTH * fontScale);
  return (
    <ScreenHeader
      title={
        isVehicleShown ? formatShortVehicleTitle(chosenQuery, maxTitleLength) : t('report.title')
      }
      subtitle={isVehicleShown && chosenQuery.vin ? <VinSubtitle vin={chosenQuery.vin} /> : null}
      onBack={navigation.goBack}
    >
      <ShareButton />
      <SaveButton query={chosenQuery} />
    </ScreenHeader>
  );
}
