import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { type DimensionValue, View } from 'react-native';
import coupe from '../../assets/images/coupe.png';
import hatchback from '../../assets/images/hatchback.png';
import minivan from '../../assets/images/minivan.png';
import pickup from '../../assets/images/pickup.png';
import sedan from '../../assets/images/sedan.png';
import suv from '../../assets/images/suv.png';
import { createThemedStyles, radii } from '../theme';
import { Icon } from './Icon';

const IMAGES_BY_BODY_STYLE = {
  sedan,
  coupe,
  convertible: coupe,
  hatchback,
  wagon: hatchback,
  suv,
  minivan,
  van: minivan,
  pickup,
};

interface VehicleArtProps {
  bodyStyle?: keyof typeof IMAGES_BY_BODY_STYLE | null;
  width: DimensionValue;
}

/** Without a body style it shows an icon, because a sedan would be wrong for a pickup. */
export function VehicleArt({ bodyStyle, width }: VehicleArtProps): ReactElement {
  const styles = useStyles();
  const style = [styles.art, { width }];
  if (!bodyStyle) {
    return (
      <View style={[style, styles.iconFrame]}>
        <Icon name="car" size={22} color="info" />
      </View>
    );
  }
  return (
    <Image
      source={IMAGES_BY_BODY_STYLE[bodyStyle]}
      contentFit="contain"
      // A browser that loads it lazily leaves a gap once the connection drops.
      loading="eager"
      accessibilityLabel=""
      aria-hidden
      style={style}
    />
  );
}

/** The art on a rounded tile, for list rows. */
export function VehicleThumbnail({ bodyStyle, width }: VehicleArtProps): ReactElement {
  return (
    <View style={[useStyles().tile, { width }]}>
      <VehicleArt bodyStyle={bodyStyle} width="88%" />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  art: { aspectRatio: 2.5 },
  iconFrame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceRaised,
  },
  tile: {
    aspectRatio: 1.5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control - 2,
    backgroundColor: colors.surfaceRaised,
  },
}));
