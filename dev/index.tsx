import { registerRootComponent } from 'expo';
import { createDeviceServices } from '../src/services/createDeviceServices';
import { DevApp } from './DevApp';

const services = createDeviceServices();

registerRootComponent(() => <DevApp services={services} />);
