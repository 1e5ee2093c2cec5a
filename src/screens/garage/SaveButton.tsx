import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { MAX_ENTRY_COUNT, type Offer } from '../../services/garage/garageEntry';
import { getVehicleId, type VehicleQuery } from '../../services/vehicle/vehicleQuery';
import { addGarageEntry, useGarageEntry } from '../../store/garageStore';
import { showToast } from '../../store/toastStore';
import { useThemeColors } from '../../theme';

// The solid icon font has no outlined star.
const STAR_PATH = 'M12 2.6l3 6.1 6.7 1-4.9 4.7 1.2 6.7-6-3.2-6 3.2 1.2-6.7-4.9-4.7 6.7-1z';

interface SaveButtonProps extends Offer {
  query: VehicleQuery;
}

/** A header's star. It only saves: a car is removed in the Garage, where Undo is offered. */
export function SaveButton({ query, price, mileage }: SaveButtonProps): ReactElement {
  const colors = useThemeColors();
  const { haptics } = useServices();
  const isSaved = useGarageEntry(getVehicleId(query)) !== undefined;

  async function handlePress() {
    const outcome = await addGarageEntry(query, { price, mileage });
    haptics.play(outcome === 'saved' ? 'success' : 'warning');
    if (outcome === 'failed') return;
    showToast({ message: t(`garage.saveOutcome.${outcome}`, { limit: MAX_ENTRY_COUNT }) });
  }

  return (
    <Touchable
      aria-label={t(isSaved ? 'garage.savedLabel' : 'garage.saveLabel')}
      onPress={handlePress}
      style={styles.button}
    >
      <Svg width={23} height={23} viewBox="0 0 24 24" aria-hidden>
        <Path
          d={STAR_PATH}
          fill={isSaved ? colors.accent : 'none'}
          stroke={isSaved ? colors.accentText : colors.text}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
