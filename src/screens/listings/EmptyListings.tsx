import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { StateCard } from '../../components/StateCard';
import { VehicleArt } from '../../components/VehicleArt';
import { useListings } from '../../hooks/useListings';
import { t } from '../../i18n';
import { buildSearch, hasFilters, type SearchCriteria } from '../../services/listings/filters';
import { formatRadius, getWiderRadius } from '../../services/listings/radius';
import { updateSettings, useSettings } from '../../store/settingsStore';

interface EmptyListingsProps {
  criteria: SearchCriteria;
  onClearFilters: () => void;
  onChangeLocation: () => void;
}

export function EmptyListings({
  criteria,
  onClearFilters,
  onChangeLocation,
}: EmptyListingsProps): ReactElement {
  const units = useSettings((settings) => settings.units);
  const radius = formatRadius(criteria.radiusMiles, units);
  const widerRadiusMiles = getWiderRadius(criteria.radiusMiles);

  // The same search without filters tells whether they, rather than the radius, are the cause.
  const isFiltered = hasFilters(criteria.filters);
  const unfiltered = useListings(buildSearch({ ...criteria, filters: {} }), isFiltered);
  const hiddenCount = isFiltered && unfiltered.status === 'ready' ? unfiltered.totalCount : 0;
  const canClearFilters = hiddenCount > 0 || (isFiltered && unfiltered.status === 'failed');

  const textKey = widerRadiusMiles ? 'empty' : 'noneInRange';
  return (
    <StateCard
      illustration={<VehicleArt bodyStyle="suv" width={190} />}
      title={t(`listings.list.${textKey}Title`, { radius })}
      message={
        hiddenCount > 0
          ? t('listings.list.hiddenCount', { count: hiddenCount, radius })
          : t(`listings.list.${textKey}Message`, { radius })
      }
    >
      {widerRadiusMiles ? (
        <Button
          label={t('listings.list.widenRadius', { radius: formatRadius(widerRadiusMiles, units) })}
          onPress={() => updateSettings({ radiusMiles: widerRadiusMiles })}
        />
      ) : (
        <Button label={t('listings.list.changeLocation')} onPress={onChangeLocation} />
      )}
      {canClearFilters && (
        <Button
          variant="secondary"
          label={t('listings.list.clearFilters')}
          onPress={onClearFilters}
        />
      )}
    </StateCard>
  );
}
