// The site's shifts, and whether it uses a roster at all.

import { adminShiftsApi } from '@shiftline/shared/contracts/shifts';
import { useApiQuery } from './api';

export const useShifts = () => useApiQuery(adminShiftsApi.list, undefined);
