import { registerRootComponent } from 'expo';
import { createDeviceServices } from '../src/services/createDeviceServices';
import { DevApp } from './DevApp';
import { standInVinReader } from './camera/standInVinReader';

const services = createDeviceServices();
if (!services.vinReader.isAvailable) services.vinReader = standInVinReader;

registerRootComponent(() => <DevApp services={services} />);
