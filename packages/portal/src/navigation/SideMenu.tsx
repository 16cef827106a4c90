// The way to every page, with the admin's own account at its foot.

import { NavLink } from 'react-router';
import { Brand } from '../components/Brand';
import { useAccount } from '../context/SessionContext';
import { AccountMenu } from './AccountMenu';
import { MENU_SECTIONS } from './pages';
import classes from './SideMenu.module.css';
import type { AccountTasks } from './useAccountTasks';

interface SideMenuProps extends AccountTasks {
  onNavigate?: () => void;
}

export function SideMenu({ onNavigate, ...tasks }: SideMenuProps) {
  const { organisation } = useAccount();
  return (
    <div className={classes.menu}>
      <div className={classes.brand}>
        <Brand caption={organisation.name} />
      </div>
      <nav aria-label="Pages" className={classes.sections}>
        {MENU_SECTIONS.map(({ title, pages }) => (
          <div key={title} role="group" aria-label={title}>
            <div className={classes.section} aria-hidden>
              {title}
            </div>
            {pages.map(({ to, label, icon: Icon }) => (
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
      <AccountMenu {...tasks} />
    </div>
  );
}
