import { registerWatchApp } from './src/register-app';
import { createDeviceServices } from './src/services/device-services';

registerWatchApp(createDeviceServices());
