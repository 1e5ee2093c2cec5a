import type { Component, Schemas, Vehicle } from '../../api/types';
import { t } from '../../i18n';
import { type CheckableComponent, componentChecks } from '../../i18n/en/componentChecks';
import { isUrgent, type UrgentNotice } from '../report/recalls';

const TOP_COMPONENT_COUNT = 3;

export const CHECKLIST_GROUPS = ['seller', 'drive', 'everyCar'] as const;

export type ChecklistItemLink =
  | { type: 'recall'; campaignId: string }
  | { type: 'complaints'; component: Component }
  | { type: 'nhtsa' | 'nicb' };

export interface ChecklistItem {
  /** Stored with the shopper's ticks, so it must not change between releases. */
  id: string;
  group: (typeof CHECKLIST_GROUPS)[number];
  title: string;
  detail: string;
  urgency?: UrgentNotice['kind'];
  link?: ChecklistItemLink;
}

interface ChecklistEvidence {
  /** Urgent recalls first. */
  recalls: Schemas['Recall'][];
  /** Largest first. */
  componentCounts: Schemas['ComponentCount'][];
  powertrain: Vehicle['powertrain'];
}

function buildRecallItem(recall: Schemas['Recall']): ChecklistItem {
  const urgency = recall.isDoNotDrive ? 'doNotDrive' : 'parkOutside';
  return {
    id: `recall:${recall.campaignId}`,
    group: 'seller',
    title: t(`checklist.${urgency}Question`),
    detail: t('checklist.recallEvidence', { component: recall.component }),
    urgency,
    link: { type: 'recall', campaignId: recall.campaignId },
  };
}

/** NHTSA files an electric car's drive faults under engine and fuel, whose checks don't fit it. */
function selectCheck(component: Component, isElectric: boolean): CheckableComponent | null {
  if (isElectric && (component === 'engine' || component === 'fuel_system')) {
    return 'hybrid_propulsion';
  }
  return component in componentChecks ? (component as CheckableComponent) : null;
}

function buildComponentItems({ componentCounts, powertrain }: ChecklistEvidence): ChecklistItem[] {
  const countsByCheck = new Map<CheckableComponent, Schemas['ComponentCount']>();
  for (const componentCount of componentCounts) {
    const check = selectCheck(componentCount.component, powertrain === 'electric');
    if (check && !countsByCheck.has(check)) countsByCheck.set(check, componentCount);
  }
  return [...countsByCheck]
    .slice(0, TOP_COMPONENT_COUNT)
    .flatMap(([check, { component, count }]) => {
      const evidence = {
        detail: t('checklist.complaintEvidence', {
          component: t(`components.${component}`),
          count,
        }),
        link: { type: 'complaints', component } as const,
      };
      return [
        {
          id: `question:${check}`,
          group: 'seller',
          title: t(`checklist.components.${check}.question`),
          ...evidence,
        },
        {
          id: `check:${check}`,
          group: 'drive',
          title: t(`checklist.components.${check}.check`),
          ...evidence,
        },
      ];
    });
}

function buildBatteryItems(): ChecklistItem[] {
  return (['health', 'warranty', 'charging'] as const).map((name) => ({
    id: `battery:${name}`,
    group: 'seller',
    title: t(`checklist.battery.${name}.title`),
    detail: t(`checklist.battery.${name}.detail`),
  }));
}

function buildEveryCarItems(): ChecklistItem[] {
  return (['vin', 'nhtsa', 'nicb', 'inspection'] as const).map((name) => ({
    id: `everyCar:${name}`,
    group: 'everyCar',
    title: t(`checklist.everyCar.${name}.title`),
    detail: t(`checklist.everyCar.${name}.detail`),
    link: name === 'nhtsa' || name === 'nicb' ? { type: name } : undefined,
  }));
}

/** Urgent recalls, then the most reported components, the battery, and the items for every car. */
export function buildChecklistItems(evidence: ChecklistEvidence): ChecklistItem[] {
  const hasPlug = evidence.powertrain === 'electric' || evidence.powertrain === 'plug_in_hybrid';
  return [
    ...evidence.recalls.filter(isUrgent).map(buildRecallItem),
    ...buildComponentItems(evidence),
    ...(hasPlug ? buildBatteryItems() : []),
    ...buildEveryCarItems(),
  ];
}

export function hasDoNotDriveItem(items: ChecklistItem[]): boolean {
  return items.some((item) => item.urgency === 'doNotDrive');
}
