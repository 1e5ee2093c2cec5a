import { checklistStore } from './checklistStore';
import { recentLookupsStore } from './recentLookupsStore';
import { settingsStore } from './settingsStore';

export async function loadStores(): Promise<void> {
  const stores = [settingsStore, recentLookupsStore, checklistStore];
  await Promise.all(stores.map((store) => store.load()));
}
