import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SavedBanner } from '../../components/SavedBanner';
import { useDeviceLocationSync } from '../../hooks/useDeviceLocationSync';
import { useListings } from '../../hooks/useListings';
import { t } from '../../i18n';
import {
  buildDefaultFilters,
  buildSearch,
  type ListingSubject,
  type SortOrder,
} from '../../services/listings/filters';
import type { SearchLocation } from '../../services/listings/searchLocation';
import { formatModelName } from '../../services/vehicle/vehicleText';
import { useSettings } from '../../store/settingsStore';
import { spacing } from '../../theme';
import { joinParts } from '../../utils/format';
import { EmptyListings } from './EmptyListings';
import { ListingList } from './ListingList';
import { ListingsHeader } from './ListingsHeader';
import { LocationButton } from './LocationButton';
import { LocationPrompt } from './LocationPrompt';
import { LocationSheet } from './LocationSheet';
import { FilterBar } from './filters/FilterBar';

interface ListingsViewProps {
  /** Without it, every make and model is searched. */
  subject?: ListingSubject;
  /** The space that the end of the list needs to clear the tab bar or the home indicator. */
  bottomPadding: number;
  onBack?: () => void;
}

function formatTitle(subject?: ListingSubject): string {
  return subject ? `${subject.make} ${formatModelName(subject)}` : t('common.tabs.ForSale');
}

/** The content of both the "For sale" tab and a report's "See cars for sale". */
export function ListingsView(props: ListingsViewProps): ReactElement {
  const location = useSettings((settings) => settings.location);
  useDeviceLocationSync(useIsFocused());

  if (location) return <SearchResults {...props} location={location} />;
  return (
    <>
      <ListingsHeader title={formatTitle(props.subject)} onBack={props.onBack} />
      <LocationPrompt bottomPadding={props.bottomPadding} />
    </>
  );
}

interface SearchResultsProps extends ListingsViewProps {
  location: SearchLocation;
}

function SearchResults({ subject, bottomPadding, onBack, location }: SearchResultsProps) {
  const radiusMiles = useSettings((settings) => settings.radiusMiles);
  const [filters, setFilters] = useState(() => buildDefaultFilters(subject));
  const [sort, setSort] = useState<SortOrder>('distance');
  const [isLocationSheetOpen, setIsLocationSheetOpen] = useState(false);
  const criteria = { subject, filters, sort, origin: location, radiusMiles };
  const search = buildSearch(criteria);
  const state = useListings(search);
  const carCount = state.status === 'ready' && t('listings.carCount', { count: state.totalCount });

  return (
    <>
      <ListingsHeader
        title={formatTitle(subject)}
        subtitle={joinParts([carCount, t(`listings.sort.${sort}`)])}
        onBack={onBack}
      >
        <LocationButton location={location} onPress={() => setIsLocationSheetOpen(true)} />
      </ListingsHeader>
      <View style={styles.controls}>
        <FilterBar criteria={criteria} onFiltersChange={setFilters} onSortChange={setSort} />
        {state.status === 'ready' && state.savedAt && (
          <SavedBanner
            savedAt={state.savedAt}
            isRefreshing={state.isRefreshing}
            onRetry={state.refresh}
          />
        )}
      </View>
      {/* The key returns each new search to the top. */}
      <ListingList key={JSON.stringify(search)} state={state} bottomPadding={bottomPadding}>
        <EmptyListings
          criteria={criteria}
          onClearFilters={() => setFilters({})}
          onChangeLocation={() => setIsLocationSheetOpen(true)}
        />
      </ListingList>
      <LocationSheet isOpen={isLocationSheetOpen} onClose={() => setIsLocationSheetOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: 6 },
});
