import type { Services } from '@/services/services';

import { createFakeBilling } from './fake-billing';
import { askChoiceOnPhone } from './phone-choice';

/** The services of a development build: the real ones, except where a store or an account is needed. */
export function createPhoneServices(): Services {
  // Loaded on call, because some native modules throw when a browser imports them.
  const { createDeviceServices } = require('@/services/device-services') as typeof import('@/services/device-services');
  return { ...createDeviceServices(), billing: createFakeBilling(askChoiceOnPhone) };
}
