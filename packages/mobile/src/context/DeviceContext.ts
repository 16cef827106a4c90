// The phone's abilities, as the entry point handed them in.

import type { Device } from '../device/types';
import { requiredContext } from './requiredContext';

export const [DeviceContext, useDevice] = requiredContext<Device>('device');
