// The navigation links, with the account menu below them.

import {
  BusFront,
  CalendarClock,
  CalendarDays,
  ChartColumn,
  FileUp,
  IdCard,
  Inbox,
  MessageSquareWarning,
  Radio,
  Route,
  ScrollText,
  Settings,
  Table2,
  UsersRound,
} from 'lucide-react';
import type { ReactNode } from 'react';
import { NavLink, useLocation } from 'react-router';
import { Brand } from '../components/Brand';
import { useAccount } from '../context/SessionContext';
import { useProblems } from '../hooks/queries/problems';
import { useShifts } from '../hooks/queries/shifts';
import { AccountMenu, type AccountActions } from './AccountMenu';
import classes from './SideMenu.module.css';

const MENU_SECTIONS = [
  {
    title: 'Operate',
    pages: [
      { to: '/', label: 'Today', icon: Radio },
      { to: '/trips', label: 'Trips', icon: CalendarDays },
      { to: '/roster', label: 'Roster', icon: Table2 },
      { to: '/requests', label: 'Requests', icon: Inbox },
      { to: '/problems', label: 'Problems', icon: MessageSquareWarning },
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

interface SideMenuProps extends AccountActions {
  search?: ReactNode;
  onNavigate?: () => void;
}

export function SideMenu({ search, onNavigate, ...actions }: SideMenuProps) {
  const { organisation } = useAccount();
  const { pathname } = useLocation();
  // These two appear once the site has something to put on them.
  const isUnused: Record<string, boolean> = {
    '/roster': !useShifts().data?.usesRoster,
    '/problems': !useProblems({ pageSize: 1 }).data?.total,
  };
  const isShown = ({ to }: { to: string }) => !isUnused[to] || to === pathname;
  return (
    <div className={classes.menu}>
      <div className={classes.brand}>
        <Brand caption={organisation.name} />
      </div>
      {search && <div className={classes.search}>{search}</div>}
      <nav aria-label="Pages" className={classes.sections}>
        {MENU_SECTIONS.map(({ title, pages }) => (
          <div key={title} role="group" aria-label={title}>
            <div className={classes.section} aria-hidden>
              {title}
            </div>
            {pages.filter(isShown).map(({ to, label, icon: Icon }) => (
              <NavLink
                key={to}
                to={to}
                className={`${classes.link} mantine-focus-auto`}
                onClick={onNavigate}
              >
                <Icon size={18} />
                {label}
              </NavLink>
            ))}
          </div>
        ))}
      </nav>
      <AccountMenu {...actions} />
    </div>
  );
}
