import { checklistStore } from './checklistStore';
import { garageStore } from './garageStore';
import { recentLookupsStore } from './recentLookupsStore';
import { settingsStore } from './settingsStore';

export async function loadStores(): Promise<void> {
  const stores = [settingsStore, garageStore, recentLookupsStore, checklistStore];
  await Promise.all(stores.map((store) => store.load()));
}
