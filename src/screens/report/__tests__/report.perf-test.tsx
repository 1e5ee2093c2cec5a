import AsyncStorage from '@react-native-async-storage/async-storage';
import { NavigationContainer } from '@react-navigation/native';
import { screen } from '@testing-library/react-native';
import { measureRenders } from 'reassure';
import { registerComplaintPages, VEHICLE } from '../../../../test/factories/report';
import {
  createReportServices,
  getComplaintList,
  loadNextComplaintPage,
  openSection,
  waitUntilLoaded,
} from '../../../../test/reportScreen';
import { AppProviders } from '../../../AppProviders';
import { RootNavigator } from '../../../navigation/RootNavigator';

const OPTIONS = { runs: 3, beforeEach: () => AsyncStorage.clear() };

function buildApp(services, section) {
  const initialState = { routes: [{ name: 'Report', params: { ...VEHICLE, section } }] };
  return (
    <AppProviders services={services}>
      <NavigationContainer initialState={initialState}>
        <RootNavigator />
      </NavigationContainer>
    </AppProviders>
  );
}

async function waitForReport() {
  await screen.findByRole('tab', { name: 'Overview' });
  await waitUntilLoaded();
}

test('opening a report and each of its sections', async () => {
  const scenario = async () => {
    await waitForReport();
    for (const name of ['Recalls', 'Complaints', 'Crash', 'Fuel', 'Years']) await openSection(name);
    expect(screen.getByText('2018 drew the most complaints')).toBeVisible();
  };

  await measureRenders(buildApp(createReportServices(), 'overview'), { ...OPTIONS, scenario });
});

test('loading 1,000 complaints', async () => {
  const services = createReportServices();
  registerComplaintPages(services.api, 1000, 250);
  const scenario = async () => {
    await waitForReport();
    for (let page = 2; page <= 4; page++) await loadNextComplaintPage();
    expect(getComplaintList().props.data).toHaveLength(1000);
    expect(screen.getAllByText(/^Complaint number/).length).toBeLessThan(15);
  };

  await measureRenders(buildApp(services, 'complaints'), { ...OPTIONS, scenario });
});
