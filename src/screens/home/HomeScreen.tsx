import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Screen, screenStyles } from '../../components/Screen';
import { t } from '../../i18n';
import type { TabScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { LookupHero } from './LookupHero';
import { RecentLookups } from './RecentLookups';
import { VinCard } from './VinCard';

/** Keeps the field's error and buttons above the keyboard. */
const KEYBOARD_CLEARANCE = 130;

export function HomeScreen({ navigation, route }: TabScreenProps<'Home'>): ReactElement {
  return (
    <Screen hasPattern>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={screenStyles.tabContent}
      >
        <View style={styles.header}>
          <AppText variant="title">
            {t('home.wordmarkStart')}
            <AppText variant="title" color="accentText">
              {t('home.wordmarkEnd')}
            </AppText>
          </AppText>
          <Badge label={t('home.free')} />
        </View>
        <AppText variant="display" role="heading">
          {t('home.headline')}
        </AppText>
        <VinCard
          entryRequest={route.params}
          onSubmit={(vin) => navigation.navigate('Report', { vin })}
        />
        <LookupHero
          onScan={() => navigation.navigate('Scanner')}
          onLookUp={() => navigation.navigate('Picker')}
        />
        <AppText variant="caption" color="textMuted" isCentered>
          {t('home.disclaimer')}
        </AppText>
        <RecentLookups onOpen={(subject) => navigation.navigate('Report', subject)} />
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
