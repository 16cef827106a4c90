// The pages that the side menu leads to.

import {
  BusFront,
  CalendarClock,
  CalendarDays,
  ChartColumn,
  FileUp,
  IdCard,
  Inbox,
  Radio,
  Route,
  ScrollText,
  Settings,
  UsersRound,
} from 'lucide-react';

export const MENU_SECTIONS = [
  {
    title: 'Operate',
    pages: [
      { to: '/', label: 'Today', icon: Radio },
      { to: '/trips', label: 'Trips', icon: CalendarDays },
      { to: '/requests', label: 'Requests', icon: Inbox },
      { to: '/import', label: 'Import', icon: FileUp },
    ],
  },
  {
    title: 'Set up',
    pages: [
      { to: '/routes', label: 'Routes', icon: Route },
      { to: '/timetables', label: 'Timetables', icon: CalendarClock },
      { to: '/vehicles', label: 'Vehicles', icon: BusFront },
      { to: '/drivers', label: 'Drivers', icon: IdCard },
      { to: '/users', label: 'Users', icon: UsersRound },
    ],
  },
  {
    title: 'Review',
    pages: [
      { to: '/reports', label: 'Reports', icon: ChartColumn },
      { to: '/activity', label: 'Activity', icon: ScrollText },
      { to: '/settings', label: 'Settings', icon: Settings },
    ],
  },
];
