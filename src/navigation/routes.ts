import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { Component } from '../api/types';
import type { VehicleQuery } from '../services/vehicle/vehicleQuery';

export const REPORT_SECTIONS = [
  'overview',
  'recalls',
  'complaints',
  'ratings',
  'fuel',
  'years',
] as const;

export type ReportSection = (typeof REPORT_SECTIONS)[number];

/** A VIN that is still to be decoded, or a known vehicle. */
export type ReportSubject = { vin: string; year?: undefined } | VehicleQuery;

export interface ReportFocus {
  section?: ReportSection;
  /** Filters the complaints. */
  component?: Component;
  /** Expands this recall. */
  campaignId?: string;
}

/** Asks Home to focus its VIN field. */
export interface VinEntryRequest {
  /** Replaces the field's text. */
  vin?: string;
  /** Why the shopper cannot scan. */
  scannerFailure?: 'no_camera' | 'no_recognizer';
}

// Parameters are flat strings and numbers, because they are also the query string of a link.
export type TabParamList = {
  Home: VinEntryRequest | undefined;
  ForSale: undefined;
  Garage: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Scanner: undefined;
  Picker: { year?: number; make?: string; model?: string } | undefined;
  Report: ReportSubject & ReportFocus;
  Checklist: VehicleQuery;
  Listings: Pick<VehicleQuery, 'year' | 'make' | 'model' | 'series' | 'powertrain'>;
  ListingDetail: { id: string };
  CompareSelection: undefined;
  /** The ids of Garage entries. */
  Compare: { first: string; second: string; third?: string };
  About: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = StackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  StackScreenProps<RootStackParamList>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
