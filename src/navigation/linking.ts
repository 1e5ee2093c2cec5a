import {
  getActionFromState,
  getStateFromPath,
  type LinkingOptions,
  type NavigationAction,
  StackActions,
} from '@react-navigation/native';
import { z } from 'zod';
import type { Component } from '../api/types';
import { t } from '../i18n';
import { components } from '../i18n/en/components';
import { vehicleQuerySchema, vinSchema } from '../services/vehicle/vehicleQuery';
import { showToast } from '../store/toastStore';
import { REPORT_SECTIONS, type RootStackParamList } from './routes';

const reportFocusSchema = z.object({
  section: z.enum(REPORT_SECTIONS).optional(),
  component: z.enum(Object.keys(components) as Component[]).optional(),
  campaignId: z.string().max(20).optional(),
});

/** The routes that take parameters from a link. Any other route's parameters are dropped. */
const PARAMETER_SCHEMAS: Partial<Record<string, z.ZodType<object>>> = {
  // The VIN alone decides what a report is about, so a link cannot pair it with another model.
  Report: z.union([
    reportFocusSchema.extend({ vin: z.string().toUpperCase().pipe(vinSchema) }),
    reportFocusSchema.extend({ ...vehicleQuerySchema.shape, vin: z.undefined().optional() }),
  ]),
  Checklist: vehicleQuerySchema,
  Picker: vehicleQuerySchema.pick({ year: true, make: true, model: true }).partial(),
  Listings: vehicleQuerySchema.pick({
    year: true,
    make: true,
    model: true,
    series: true,
    powertrain: true,
  }),
  Compare: z.object({ first: z.string(), second: z.string(), third: z.string().optional() }),
  ListingDetail: z.object({ id: z.string().regex(/^[\w-]{1,64}$/) }),
};

const config: LinkingOptions<RootStackParamList>['config'] = {
  initialRouteName: 'Tabs',
  screens: {
    Tabs: { screens: { Home: '', ForSale: 'for-sale', Garage: 'garage', Settings: 'settings' } },
    Scanner: 'scan',
    Picker: 'lookup',
    Report: 'report',
    Checklist: 'checklist',
    Listings: 'listings',
    ListingDetail: 'listing/:id',
    CompareSelection: 'choose-cars',
    Compare: 'compare',
    About: 'about',
  },
};

type LinkState = ReturnType<typeof getStateFromPath>;
type LinkAction = ReturnType<typeof getActionFromState>;

/** Throws if `path` names no screen, or its parameters are invalid. */
function parseLink(path: string): LinkState {
  const state = getStateFromPath(path, config);
  if (!state) throw new Error('path matches no route');
  const routes = state.routes.map((route) => ({
    ...route,
    params: PARAMETER_SCHEMAS[route.name]?.parse(route.params ?? {}),
  }));
  return { ...state, routes };
}

/** Pushes a screen with parameters. By default a link would overwrite an open screen of its kind. */
function getLinkAction(state: NonNullable<LinkState>): LinkAction {
  const route = state.routes.at(-1);
  if (!route?.params) return getActionFromState(state, config);
  // The option's type lists only the actions that all navigators share.
  const action: NavigationAction = StackActions.push(route.name, route.params);
  return action as LinkAction;
}

export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: ['lotlantern://'],
  // A development build is opened through a link of its own.
  filter: (url) => !url.includes('expo-development-client'),
  config,
  getActionFromState: getLinkAction,
  getStateFromPath(path) {
    try {
      return parseLink(path);
    } catch {
      showToast({ message: t('common.invalidLink') });
      return getStateFromPath('/', config);
    }
  },
};
