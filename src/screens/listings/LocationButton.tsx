import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { t } from '../../i18n';
import { formatPlaceName, type SearchLocation } from '../../services/listings/searchLocation';

/** At the default text size. Below it, the place's name would crowd out the screen's title. */
const MIN_WIDTH_FOR_NAME = 340;

interface LocationButtonProps {
  location: SearchLocation;
  onPress: () => void;
}

export function LocationButton({ location, onPress }: LocationButtonProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const placeName = formatPlaceName(location);
  const label = t('listings.location.change', { location: placeName });

  if (width / fontScale < MIN_WIDTH_FOR_NAME) {
    return <IconButton icon="location-dot" color="accentText" label={label} onPress={onPress} />;
  }
  return (
    <Chip
      icon="location-dot"
      label={placeName}
      aria-label={label}
      onPress={onPress}
      style={styles.chip}
    />
  );
}

const styles = StyleSheet.create({ chip: { maxWidth: '42%' } });
