import type { ReactElement } from 'react';
import type { Schemas } from '../../../api/types';
import { StateCard } from '../../../components/StateCard';
import { t } from '../../../i18n';
import type { FuelEstimate } from '../../../services/fuel/fuelEstimate';
import {
  explainBlend,
  explainCombinedRange,
  explainMissingEconomy,
} from '../../../services/fuel/fuelText';
import { useSettings } from '../../../store/settingsStore';
import { SECTION_ICONS } from '../icons';
import { SectionPage } from '../section/SectionPage';
import { SectionSkeleton } from '../section/SectionSkeleton';
import { Notice } from '../section/SectionText';
import { ConfigurationSelect } from './ConfigurationSelect';
import { EconomyCard } from './EconomyCard';
import { FuelCostCard } from './FuelCostCard';
import { FuelFields } from './FuelFields';
import { useFuelEstimate } from './useFuelEstimate';

interface FuelDetailsProps {
  response: Schemas['FuelResponse'];
  estimate: FuelEstimate | null;
}

function FuelDetails({ response, estimate }: FuelDetailsProps) {
  const units = useSettings((settings) => settings.units);
  const economy = response.configuration;
  if (!economy || !estimate) {
    return (
      <StateCard
        icon={SECTION_ICONS.fuel}
        title={t('report.notAvailable')}
        message={explainMissingEconomy(response)}
      />
    );
  }
  const { combinedRange } = response;
  return (
    <>
      {combinedRange && <Notice message={explainCombinedRange(economy, combinedRange, units)} />}
      <FuelCostCard economy={economy} estimate={estimate} units={units} />
      {economy.plugIn && <Notice message={explainBlend(economy.plugIn)} />}
      <EconomyCard economy={economy} units={units} />
      <FuelFields fields={estimate.fields} units={units} />
    </>
  );
}

export function FuelSection(): ReactElement {
  const { state, estimate } = useFuelEstimate();
  return (
    <SectionPage
      section="fuel"
      state={state}
      header={<ConfigurationSelect />}
      skeleton={<SectionSkeleton cardHeights={[130, 90, 145]} />}
    >
      {(response) => <FuelDetails response={response} estimate={estimate} />}
    </SectionPage>
  );
}
