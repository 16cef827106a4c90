// A shift's icon and colour, by the part of the day in which it starts.

import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { Hours } from '@shiftline/shared/contracts/shifts';
import { partOfDay } from '@shiftline/shared/rules/shifts';

const LOOKS = {
  early: { icon: Sunrise, tone: 'warning' },
  day: { icon: Sun, tone: 'neutral' },
  late: { icon: Sun, tone: 'good' },
  night: { icon: Moon, tone: 'accent' },
} as const;

export const lookOfShift = (shift: Hours) => LOOKS[partOfDay(shift)];
