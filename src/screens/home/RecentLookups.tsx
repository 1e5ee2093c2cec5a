import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CardGroup } from '../../components/Card';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { VehicleThumbnail } from '../../components/VehicleArt';
import { useIsOnline } from '../../hooks/useIsOnline';
import { t } from '../../i18n';
import type { ReportSubject } from '../../navigation/routes';
import { formatVehicleTitle } from '../../services/vehicle/vehicleText';
import { type RecentLookup, useRecentLookups } from '../../store/recentLookupsStore';
import { formatTimeAgo } from '../../utils/format';

const THUMBNAIL_WIDTH = 68;
const VIN_SUFFIX_LENGTH = 8;

interface RecentLookupsProps {
  onOpen: (subject: ReportSubject) => void;
}

export function RecentLookups({ onOpen }: RecentLookupsProps): ReactElement {
  const lookups = useRecentLookups((state) => state.lookups);
  // Rendering again on focus keeps "2 hours ago" current.
  useIsFocused();

  return (
    <>
      <AppText variant="heading" role="heading">
        {t('home.recent.title')}
      </AppText>
      <CardGroup>
        {lookups.length === 0 && (
          <ListRow
            leading={<VehicleThumbnail bodyStyle="sedan" width={THUMBNAIL_WIDTH} />}
            title={t('home.recent.emptyTitle')}
            subtitle={t('home.recent.emptyMessage')}
          />
        )}
        {lookups.map((lookup) =>
          lookup.status === 'pending' ? (
            <PendingRow key={lookup.id} vin={lookup.vin} onOpen={onOpen} />
          ) : (
            <DecodedRow key={lookup.id} lookup={lookup} onOpen={onOpen} />
          ),
        )}
      </CardGroup>
    </>
  );
}

interface DecodedRowProps extends RecentLookupsProps {
  lookup: Extract<RecentLookup, { status: 'decoded' }>;
}

function DecodedRow({ lookup: { query, createdAt }, onOpen }: DecodedRowProps) {
  const vinSuffix = query.vin && (
    <AppText variant="mono" color="textMuted">
      …{query.vin.slice(-VIN_SUFFIX_LENGTH)}
    </AppText>
  );
  return (
    <ListRow
      leading={<VehicleThumbnail bodyStyle={query.bodyStyle} width={THUMBNAIL_WIDTH} />}
      title={formatVehicleTitle(query)}
      subtitle={
        <>
          {vinSuffix ?? t('common.noVin')} · {formatTimeAgo(createdAt)}
        </>
      }
      onPress={() => onOpen(query)}
    />
  );
}

function PendingRow({ vin, onOpen }: RecentLookupsProps & { vin: string }) {
  const detail = t(useIsOnline() ? 'home.recent.pendingOnline' : 'home.recent.pendingOffline');
  return (
    <ListRow
      leading={
        <View style={styles.pendingIcon}>
          <IconCircle icon="clock" diameter={44} />
        </View>
      }
      title={t('home.recent.pending')}
      subtitle={
        <>
          <AppText variant="mono" color="textMuted">
            {vin}
          </AppText>
          {`\n${detail}`}
        </>
      }
      onPress={() => onOpen({ vin })}
    />
  );
}

const styles = StyleSheet.create({ pendingIcon: { width: THUMBNAIL_WIDTH, alignItems: 'center' } });
