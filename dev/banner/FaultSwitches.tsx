import { useMutation, useQuery } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import { Fragment, type ReactElement } from 'react';
import { AppText } from '../../src/components/AppText';
import { SegmentedControl } from '../../src/components/SegmentedControl';
import { FieldError } from '../../src/components/TextField';
import { type Fault, FAULT_SOURCES, type Faults, fetchFaults, updateFaults } from './devApi';

const SOURCE_LABELS = {
  vin: 'VIN decoder',
  recalls: 'Recalls',
  complaints: 'Complaints',
  ratings: 'Crash ratings',
  fuel: 'Fuel economy',
};

const FAULT_OPTIONS: { label: string; value: Fault }[] = [
  { label: 'Normal', value: 'none' },
  { label: 'Delay', value: 'delay' },
  { label: '500', value: 'error' },
  { label: 'Empty', value: 'empty' },
];

interface FaultSwitchesProps {
  client: AxiosInstance;
  onChange: () => Promise<void>;
}

export function FaultSwitches({ client, onChange }: FaultSwitchesProps): ReactElement {
  const {
    data: faults,
    isError,
    refetch,
  } = useQuery({ queryKey: ['faults'], queryFn: () => fetchFaults(client) });
  const update = useMutation({
    mutationFn: (nextFaults: Faults) => updateFaults(client, nextFaults),
    onSuccess: () => Promise.all([refetch(), onChange()]),
  });

  return (
    <>
      {(isError || update.isError) && <FieldError message="The dev server didn't answer." />}
      {faults &&
        FAULT_SOURCES.map((source) => (
          <Fragment key={source}>
            <AppText variant="bodyStrong">{SOURCE_LABELS[source]}</AppText>
            <SegmentedControl
              label={SOURCE_LABELS[source]}
              options={FAULT_OPTIONS}
              value={faults[source]}
              onChange={(fault) => update.mutate({ ...faults, [source]: fault })}
            />
          </Fragment>
        ))}
    </>
  );
}
