// The device adapters that the entry point passed in.

import type { Device } from '../device/types';
import { requiredContext } from './requiredContext';

export const [DeviceContext, useDevice] = requiredContext<Device>('device');
