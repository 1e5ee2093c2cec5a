import type { ReactElement } from 'react';
import { View } from 'react-native';
import { t } from '../i18n';
import { Icon } from './Icon';

const STAR_NUMBERS = [1, 2, 3, 4, 5];

export function Stars({ count, size = 15 }: { count: number; size?: number }): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.stars', { count })}
      style={{ flexDirection: 'row', gap: size / 8 }}
    >
      {STAR_NUMBERS.map((number) => (
        <Icon key={number} name="star" size={size} color={number <= count ? 'accent' : 'border'} />
      ))}
    </View>
  );
}
