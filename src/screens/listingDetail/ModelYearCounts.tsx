import type { ReactElement } from 'react';
import { CardGroup } from '../../components/Card';
import { useComplaints } from '../../hooks/useComplaints';
import type { ListingVehicle } from '../../hooks/useListingVehicle';
import { useRecalls } from '../../hooks/useRecalls';
import { describeComplaints, describeRecalls } from '../../services/listings/modelYearCounts';
import type { VehicleQuery } from '../../services/vehicle/vehicleQuery';
import { CountRow, type CountSection, PendingCountRow } from './CountRow';

interface ModelYearCountsProps {
  vehicle: ListingVehicle;
  onOpenSection: (section: CountSection) => void;
}

export function ModelYearCounts({ vehicle, onOpenSection }: ModelYearCountsProps): ReactElement {
  const { status, query, retry } = vehicle;
  if (status !== 'ready') {
    return (
      <CardGroup>
        <PendingCountRow section="recalls" status={status} onRetry={retry} />
        <PendingCountRow section="complaints" status={status} onRetry={retry} />
      </CardGroup>
    );
  }
  return (
    <CardGroup>
      <RecallCount query={query} onPress={() => onOpenSection('recalls')} />
      <ComplaintCount query={query} onPress={() => onOpenSection('complaints')} />
    </CardGroup>
  );
}

interface CountProps {
  query: VehicleQuery;
  onPress: () => void;
}

function RecallCount({ query, onPress }: CountProps) {
  const state = useRecalls(query);
  return <CountRow section="recalls" state={state} describe={describeRecalls} onPress={onPress} />;
}

function ComplaintCount({ query, onPress }: CountProps) {
  const state = useComplaints(query);
  return (
    <CountRow section="complaints" state={state} describe={describeComplaints} onPress={onPress} />
  );
}
