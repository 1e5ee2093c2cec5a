import { Fragment, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card, CardGroup } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { SavedBanner } from '../../components/SavedBanner';
import { Screen, useFullScreenContentStyle } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { useChecklist } from '../../hooks/useChecklist';
import { useDeviceActions } from '../../hooks/useDeviceActions';
import { t } from '../../i18n';
import type { RootScreenProps } from '../../navigation/routes';
import {
  CHECKLIST_GROUPS,
  type ChecklistItemLink,
  hasDoNotDriveItem,
} from '../../services/checklist/checklistItems';
import { buildChecklistText } from '../../services/checklist/checklistText';
import { getVehicleId } from '../../services/vehicle/vehicleQuery';
import { formatVehicleTitle } from '../../services/vehicle/vehicleText';
import { toggleChecklistItem, useCheckedItemIds } from '../../store/checklistStore';
import { DoNotDriveNotice, IncompleteNotice } from './ChecklistNotices';
import { ChecklistProgress } from './ChecklistProgress';
import { ChecklistRow } from './ChecklistRow';

const NICB_VIN_CHECK_URL = 'https://www.nicb.org/vincheck';

export function ChecklistScreen({ navigation, route }: RootScreenProps<'Checklist'>): ReactElement {
  const query = route.params;
  const vehicleId = getVehicleId(query);
  const checklist = useChecklist(query);
  const checkedItemIds = useCheckedItemIds(vehicleId);
  const { openNhtsaRecallCheck, openPage, shareText } = useDeviceActions();
  const { items, isLoading, gapMessages, savedAt, canRetry, retry } = checklist;

  function openLink(link: ChecklistItemLink) {
    switch (link.type) {
      case 'recall':
        return navigation.push('Report', {
          ...query,
          section: 'recalls',
          campaignId: link.campaignId,
        });
      case 'complaints':
        return navigation.push('Report', {
          ...query,
          section: 'complaints',
          component: link.component,
        });
      case 'nhtsa':
        return openNhtsaRecallCheck(query.vin);
      case 'nicb':
        return openPage(NICB_VIN_CHECK_URL, query.vin);
    }
  }

  const groups = CHECKLIST_GROUPS.map((name) => ({
    name,
    groupItems: items.filter((item) => item.group === name),
  })).filter(({ groupItems }) => groupItems.length > 0);

  return (
    <Screen>
      <ScreenHeader title={t('checklist.title')} onBack={navigation.goBack}>
        <IconButton
          icon="arrow-up-from-bracket"
          label={t('common.share')}
          disabled={isLoading}
          onPress={() => shareText(buildChecklistText(query, checklist, checkedItemIds))}
        />
      </ScreenHeader>
      <ScrollView contentContainerStyle={useFullScreenContentStyle()}>
        {savedAt && <SavedBanner savedAt={savedAt} onRetry={retry} />}
        <ChecklistProgress
          title={formatVehicleTitle(query)}
          checkedCount={items.filter((item) => checkedItemIds.includes(item.id)).length}
          itemCount={items.length}
        />
        {hasDoNotDriveItem(items) && <DoNotDriveNotice />}
        {gapMessages.length > 0 && (
          <IncompleteNotice gapMessages={gapMessages} onRetry={canRetry ? retry : undefined} />
        )}
        {isLoading && <ChecklistSkeleton />}
        {groups.map(({ name, groupItems }) => (
          <Fragment key={name}>
            <AppText variant="heading" role="heading">
              {t(`checklist.groups.${name}`)}
            </AppText>
            <CardGroup>
              {groupItems.map((item) => (
                <ChecklistRow
                  key={item.id}
                  item={item}
                  isChecked={checkedItemIds.includes(item.id)}
                  onToggle={() => toggleChecklistItem(vehicleId, item.id)}
                  onOpenLink={openLink}
                />
              ))}
            </CardGroup>
          </Fragment>
        ))}
        <AppText variant="caption" color="textMuted">
          {t('common.disclaimer')}
        </AppText>
      </ScrollView>
    </Screen>
  );
}

function ChecklistSkeleton() {
  return (
    <Card>
      <Skeleton>
        <SkeletonBlock width="85%" height={16} />
        <SkeletonBlock width="55%" height={12} />
        <SkeletonBlock width="75%" height={16} />
        <SkeletonBlock width="60%" height={12} />
      </Skeleton>
    </Card>
  );
}
