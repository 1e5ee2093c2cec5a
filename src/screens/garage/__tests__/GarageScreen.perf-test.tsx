import { act } from '@testing-library/react-native';
import { measureRenders } from 'reassure';
import { buildEntries, storeGarage } from '../../../../test/factories/garage';
import { createFakeNetwork } from '../../../../test/fakes/fakeNetwork';
import { createFakeServices } from '../../../../test/fakes/fakeServices';
import { AppProviders } from '../../../AppProviders';
import { garageStore, updateEntryDetails } from '../../../store/garageStore';
import { EntryCard } from '../EntryCard';

it('Garage: editing one note, with 10 of 100 cards mounted', async () => {
  const entries = buildEntries(100);
  const services = createFakeServices({ network: createFakeNetwork(false) });
  const actions = { open() {}, edit() {}, remove() {} };
  await storeGarage(entries);
  await garageStore.load();
  const details = { note: 'Call Sam', price: null, mileage: null };

  await measureRenders(
    <>
      {entries.slice(0, 10).map(({ id }) => (
        <EntryCard key={id} id={id} actions={actions} />
      ))}
    </>,
    {
      wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
      scenario: () => act(() => updateEntryDetails(entries[3].id, details)),
    },
  );
});
