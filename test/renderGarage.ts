import { storeGarage } from './factories/garage';
import { registerReport } from './factories/report';
import { createFakeNetwork } from './fakes/fakeNetwork';
import { createFakeServices } from './fakes/fakeServices';
import { renderApp } from './renderApp';

/** Starts the app on an API that answers every report section. `configureApi` changes answers. */
export async function renderWithReport(name, params, { isOnline = true, configureApi } = {}) {
  const services = createFakeServices({ network: createFakeNetwork(isOnline) });
  registerReport(services.api);
  configureApi?.(services.api);
  await renderApp(services, name, params);
  return services;
}

export async function renderGarage(entries, options = {}) {
  await storeGarage(entries);
  return renderWithReport('Garage', undefined, options);
}
