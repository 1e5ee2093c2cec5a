import type { AxiosInstance } from 'axios';
import { type ReactElement, useState } from 'react';
import { Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../src/components/AppText';
import { SegmentedControl } from '../../src/components/SegmentedControl';
import { Sheet } from '../../src/components/Sheet';
import { createThemedStyles, spacing } from '../../src/theme';
import { FaultSwitches } from './FaultSwitches';
import { SampleList } from './SampleList';

const PAGE_OPTIONS = [
  { label: 'Sample VINs', value: 'samples' },
  { label: 'Source faults', value: 'faults' },
];

interface DevBannerProps {
  client: AxiosInstance;
  onSelectVin: (vin: string) => void;
  onFaultsChange: () => Promise<void>;
}

export function DevBanner({ client, onSelectVin, onFaultsChange }: DevBannerProps): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const [page, setPage] = useState('samples');

  function selectVin(vin: string) {
    setIsOpen(false);
    onSelectVin(vin);
  }

  return (
    <>
      <Pressable
        role="button"
        testID="dev-banner"
        onPress={() => setIsOpen(true)}
        style={[styles.banner, { paddingTop: useSafeAreaInsets().top + spacing.xs }]}
      >
        <AppText variant="label" color="accentText" isCentered>
          Sample data
        </AppText>
      </Pressable>
      <Sheet isOpen={isOpen} title="Sample data" onClose={() => setIsOpen(false)}>
        <SegmentedControl label="Page" options={PAGE_OPTIONS} value={page} onChange={setPage} />
        {page === 'samples' ? (
          <SampleList client={client} onSelect={selectVin} />
        ) : (
          <FaultSwitches client={client} onChange={onFaultsChange} />
        )}
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: { paddingBottom: spacing.xs, backgroundColor: colors.surfaceRaised },
}));
