import { registerApp } from '@/register-app';
import { createDeviceServices } from '@/services/device-services';
import { registerWidgets } from '@/widgets/register-widgets';

registerApp(createDeviceServices());
registerWidgets();
