import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { CardGroup } from '../../components/Card';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { useChecklist } from '../../hooks/useChecklist';
import { t } from '../../i18n';
import type { RootStackParamList } from '../../navigation/routes';
import { buildVehicleQuery, type VehicleQuery } from '../../services/vehicle/vehicleQuery';

export function ChecklistLink({ query }: { query: VehicleQuery }): ReactElement {
  const navigation = useNavigation<StackNavigationProp<RootStackParamList>>();
  const { items, isLoading, gapMessages } = useChecklist(query);
  const isComplete = !isLoading && gapMessages.length === 0;
  return (
    <CardGroup>
      <ListRow
        leading={<IconCircle icon="clipboard-check" color="info" />}
        title={t('checklist.title')}
        subtitle={
          isComplete
            ? t('checklist.linkSubtitle', { count: items.length })
            : t('checklist.linkSubtitleWithoutCount')
        }
        onPress={() => navigation.push('Checklist', buildVehicleQuery(query))}
      />
    </CardGroup>
  );
}
