import { ACCORD, buildEntries, ROGUE } from '../../../test/factories/garage';
import {
  addPendingLookup,
  addRecentLookup,
  clearRecentLookups,
  recentLookupsStore,
  resolvePendingLookup,
  restoreRecentLookups,
  useRecentLookups,
} from '../recentLookupsStore';

const listLookups = () =>
  useRecentLookups.getState().lookups.map((lookup) => lookup.query?.model ?? 'pending');

beforeEach(() => recentLookupsStore.load());

it('keeps the last 10 lookups', async () => {
  for (const { query } of buildEntries(11)) await addRecentLookup(query);

  expect(listLookups()).toHaveLength(10);
  expect(listLookups()).not.toContain('Model 0');
});

it('does not turn a decoded VIN back into a pending one', async () => {
  await addRecentLookup(ROGUE);
  await addRecentLookup(ACCORD);

  await addPendingLookup(ROGUE.vin);

  expect(listLookups()).toEqual(['Rogue', 'Accord']);
});

it('resolves a pending lookup in its position', async () => {
  await addPendingLookup(ROGUE.vin);
  await addRecentLookup(ACCORD);

  await resolvePendingLookup(ROGUE);

  expect(listLookups()).toEqual(['Accord', 'Rogue']);
});

it('does not bring back a pending lookup that was cleared during its decode', async () => {
  await addPendingLookup(ROGUE.vin);
  await clearRecentLookups();

  await resolvePendingLookup(ROGUE);

  expect(listLookups()).toEqual([]);
});

it('restores cleared lookups below a newer one, without repeating it', async () => {
  await addRecentLookup(ROGUE);
  await addRecentLookup(ACCORD);
  const { lookups } = useRecentLookups.getState();
  await clearRecentLookups();
  await addRecentLookup(ROGUE);

  await restoreRecentLookups(lookups);

  expect(listLookups()).toEqual(['Rogue', 'Accord']);
});
