import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { CatalogSelection } from '../../api/catalog';
import type { Schemas } from '../../api/types';
import { AppText } from '../../components/AppText';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Screen, screenStyles } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { VehicleArt } from '../../components/VehicleArt';
import { useCatalog } from '../../hooks/useCatalog';
import { t } from '../../i18n';
import type { RootScreenProps } from '../../navigation/routes';
import { buildVehicleQuery } from '../../services/vehicle/vehicleQuery';
import { spacing } from '../../theme';
import { CatalogField } from './CatalogField';

const ANY_TRIM = 'any';

interface Choices extends CatalogSelection {
  fuelVehicleId?: string;
}

function buildOptions<Value extends string | number>(values: Value[] = []) {
  return values.map((value) => ({ label: String(value), value }));
}

function buildTrimOptions(trims: Schemas['FuelOption'][] = []) {
  const options = trims.map(({ label, fuelVehicleId }) => ({ label, value: fuelVehicleId }));
  const anyTrim = { label: t('picker.trim.placeholder'), value: ANY_TRIM };
  return options.length > 0 ? [anyTrim, ...options] : [];
}

export function PickerScreen({ navigation, route }: RootScreenProps<'Picker'>): ReactElement {
  const [choices, setChoices] = useState<Choices>(route.params ?? {});
  const { selection, years, makes, models, trims } = useCatalog(choices);
  const { year, make, model } = selection;
  const { fuelVehicleId } = choices;
  const query = year && make && model && buildVehicleQuery({ year, make, model, fuelVehicleId });

  return (
    <Screen hasPattern>
      <ScreenHeader title={t('picker.title')} onBack={navigation.goBack} />
      {/* Without this, the first press in an open list only closes the search keyboard. */}
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={screenStyles.content}>
        <View style={styles.art}>
          <VehicleArt bodyStyle="suv" width="100%" />
        </View>
        <AppText color="textMuted" isCentered>
          {t('picker.intro')}
        </AppText>
        <Card style={styles.fields}>
          <CatalogField
            name="year"
            list={years}
            options={buildOptions(years.data?.years)}
            value={year}
            onChange={(value) => setChoices({ year: value })}
          />
          <CatalogField
            name="make"
            list={makes}
            options={buildOptions(makes?.data?.makes)}
            value={make}
            onChange={(value) => setChoices({ year, make: value })}
          />
          <CatalogField
            name="model"
            list={models}
            options={buildOptions(models?.data?.models)}
            value={model}
            onChange={(value) => setChoices({ year, make, model: value })}
          />
          <CatalogField
            name="trim"
            isOptional
            list={trims}
            options={buildTrimOptions(trims?.data?.trims)}
            value={fuelVehicleId ?? ANY_TRIM}
            onChange={(value) =>
              setChoices({ ...selection, fuelVehicleId: value === ANY_TRIM ? undefined : value })
            }
          />
        </Card>
      </ScrollView>
      <BottomBar>
        <Button
          label={t('picker.submit')}
          disabled={!query}
          onPress={() => query && navigation.navigate('Report', query)}
        />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  art: { alignSelf: 'center', width: '72%', maxWidth: 280, marginTop: -spacing.sm },
  fields: { gap: 14 },
});
