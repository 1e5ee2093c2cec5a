import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import { buildRecall, buildRecallsResponse, VEHICLE } from '../../../../test/factories/report';
import { createReportServices, waitUntilLoaded } from '../../../../test/reportScreen';
import { AppProviders } from '../../../AppProviders';
import { RootNavigator } from '../../../navigation/RootNavigator';

/** Opens a report, and returns a function that changes its route's parameters. */
async function openReportWithNavigation(services, focus) {
  const navigationRef = createNavigationContainerRef();
  const initialState = { routes: [{ name: 'Report', params: { ...VEHICLE, ...focus } }] };
  render(
    <AppProviders services={services}>
      <NavigationContainer ref={navigationRef} initialState={initialState}>
        <RootNavigator />
      </NavigationContainer>
    </AppProviders>,
  );
  await waitUntilLoaded();
  return async (nextFocus) => {
    act(() => navigationRef.navigate('Report', { ...VEHICLE, ...nextFocus }));
    await waitUntilLoaded();
  };
}

it('filters the complaints when an open report is given a component', async () => {
  const services = createReportServices();
  const changeFocus = await openReportWithNavigation(services, {});

  await changeFocus({ section: 'complaints', component: 'engine' });

  expect(screen.getByRole('button', { name: 'Remove filter: Engine' })).toBeVisible();
  expect(services.api.getRequests('/complaints').at(-1).parameters.component).toBe('engine');
});

it('expands a recall when the open Recalls section is given its campaign', async () => {
  const recalls = [buildRecall(), buildRecall({ campaignId: '17V000002', component: 'Seats' })];
  const services = createReportServices({ '/recalls': buildRecallsResponse({ recalls }) });
  const changeFocus = await openReportWithNavigation(services, { section: 'recalls' });

  await changeFocus({ section: 'recalls', campaignId: '17V000002' });

  expect(screen.getByRole('button', { name: /^Seats/ })).toBeExpanded();
});
