import { type ReactElement, useEffect } from 'react';
import { ScrollView } from 'react-native';
import { type ApiError, isUnsupportedVinError } from '../../api/ApiError';
import type { Schemas } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Screen, useFullScreenContentStyle } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { FailureCard, StateCard } from '../../components/StateCard';
import { VehicleArt } from '../../components/VehicleArt';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { ResourceState } from '../../hooks/useResource';
import { t } from '../../i18n';
import { formatFailureCause, getAgencyName } from '../../services/report/sections';
import { addPendingLookup } from '../../store/recentLookupsStore';
import { useReportNavigation } from './ReportContext';
import { VinSubtitle } from './ReportHeader';
import { OverviewSkeleton } from './overview/OverviewSkeleton';

function UnsupportedVehicle({ error }: { error: ApiError }): ReactElement {
  const navigation = useReportNavigation();
  const { year, make } = error.body as Partial<Schemas['UnsupportedVinResponse']>;
  const title = t('report.decode.unsupportedTitle');
  const message =
    year && make
      ? t('report.decode.partlyDecodedMessage', { vehicle: `${year} ${make}` })
      : t('report.decode.unsupportedMessage');
  const openPicker = () =>
    navigation.replace('Picker', { year: year ?? undefined, make: make ?? undefined });
  useAnnouncement(title);
  return (
    <StateCard
      illustration={<VehicleArt bodyStyle="sedan" width={200} />}
      title={title}
      message={message}
    >
      <Button label={t('home.lookUp')} onPress={openPicker} />
    </StateCard>
  );
}

interface DecodeFailureProps {
  vin: string;
  error: ApiError;
  onRetry: () => void;
}

function DecodeFailure({ vin, error, onRetry }: DecodeFailureProps): ReactElement {
  useEffect(() => void addPendingLookup(vin), [vin]);
  return (
    <>
      <FailureCard
        title={t('report.decode.failedTitle')}
        message={formatFailureCause(error, getAgencyName('recalls'))}
        isOffline={error.kind === 'offline'}
        onRetry={onRetry}
      />
      <AppText variant="caption" color="textMuted" isCentered>
        {t('report.decode.pendingNote')}
      </AppText>
    </>
  );
}

interface VinDecodeStatusProps {
  vin: string;
  decode: ResourceState<Schemas['VinResponse']>;
}

/** The report of a VIN that has no vehicle yet: loading, failed or not supported. */
export function VinDecodeStatus({ vin, decode }: VinDecodeStatusProps): ReactElement {
  const navigation = useReportNavigation();
  const contentStyle = useFullScreenContentStyle();

  function renderStatus() {
    if (decode.status !== 'failed') return <OverviewSkeleton />;
    const { error, retry } = decode;
    return isUnsupportedVinError(error) ? (
      <UnsupportedVehicle error={error} />
    ) : (
      <DecodeFailure vin={vin} error={error} onRetry={retry} />
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('report.title')}
        subtitle={<VinSubtitle vin={vin} />}
        onBack={navigation.goBack}
      />
      <ScrollView tabIndex={0} contentContainerStyle={contentStyle}>
        {renderStatus()}
      </ScrollView>
    </Screen>
  );
}
