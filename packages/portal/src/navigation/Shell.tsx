// The side menu and the page beside it. On a narrow screen the menu is a drawer.

import { Burger, Drawer } from '@mantine/core';
import { useDidUpdate, useDisclosure } from '@mantine/hooks';
import { useRef } from 'react';
import { Outlet, useLocation } from 'react-router';
import { Banner } from '../components/Banner';
import { Brand } from '../components/Brand';
import { useAccount } from '../context/SessionContext';
import { useLiveRefresh } from '../hooks/queries/live';
import { useSession } from '../hooks/queries/session';
import { NextStepBanner } from '../screens/setup/SetupChecklist';
import { useAccountActions } from './AccountMenu';
import { PersonSearch } from './PersonSearch';
import classes from './Shell.module.css';
import { SideMenu } from './SideMenu';
import { UnsavedGuard } from './UnsavedGuard';

export function Shell() {
  useLiveRefresh();
  const { organisation } = useAccount();
  const { reachable } = useSession();
  const [drawerOpen, drawer] = useDisclosure();
  const { actions, dialog } = useAccountActions();
  const main = useRef<HTMLElement>(null);

  // Resets the scroll position and the focus on each new page.
  const { pathname } = useLocation();
  useDidUpdate(() => {
    window.scrollTo(0, 0);
    if (!main.current?.contains(document.activeElement))
      main.current?.focus({ preventScroll: true });
  }, [pathname]);

  return (
    <div className={classes.shell}>
      <a href="#page" className={classes.skip} data-no-print>
        Skip to the page
      </a>
      <header className={classes.side} data-no-print>
        <SideMenu search={<PersonSearch />} {...actions} />
      </header>
      <header className={classes.top} data-no-print>
        <Burger
          aria-label="Open the menu"
          size="sm"
          w={44}
          h={44}
          p={13}
          onClick={drawer.open}
        />
        <Brand caption={organisation.name} />
        <PersonSearch className={classes.search} />
      </header>
      <Drawer.Root
        opened={drawerOpen}
        closeOnEscape={!dialog}
        onClose={drawer.close}
        size={260}
      >
        <Drawer.Overlay />
        <Drawer.Content aria-label="Menu" radius={0}>
          <SideMenu onNavigate={drawer.close} {...actions} />
        </Drawer.Content>
      </Drawer.Root>
      <main id="page" ref={main} tabIndex={-1} className={classes.page}>
        {!reachable && (
          <Banner tone="warning">
            <b>Offline.</b> This page may be out of date, and changes can’t be
            saved until the server answers again.
          </Banner>
        )}
        {pathname !== '/' && <NextStepBanner />}
        <Outlet key={pathname} />
      </main>
      {dialog}
      <UnsavedGuard />
    </div>
  );
}
