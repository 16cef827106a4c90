// Links to the portal and the mail inbox, and the test logins.

import { ArrowUpRight, LayoutDashboard, Mail, Table2 } from 'lucide-react';
import { DEMO_PASSWORD, LOGINS } from '../../demo/logins';
import { useMails } from '../mail/useMails';

export function Links() {
  const [latest] = useMails();
  const links = [
    {
      href: '/portal/',
      Icon: LayoutDashboard,
      title: 'Admin portal',
      note: `As ${LOGINS.admin.fullName}`,
    },
    {
      href: '/demo/roster.csv',
      Icon: Table2,
      title: 'Sample roster',
      note: 'Upload it under Import',
    },
    {
      href: '/mail/',
      Icon: Mail,
      title: 'Mail inbox',
      note: latest?.subject || latest?.text || 'Sign-in codes land here',
    },
  ];

  return (
    <>
      {links.map(({ href, Icon, title, note }) => (
        <a key={href} className="panel page-link" href={href} target="_blank">
          <Icon />
          <span>
            <b>{title}</b>
            <small>{note}</small>
          </span>
          <ArrowUpRight size={16} />
        </a>
      ))}
      <details className="panel">
        <summary>Test logins</summary>
        <dl>
          {[LOGINS.admin, LOGINS.rider, LOGINS.driver, LOGINS.manager].map(
            ({ role, email }) => (
              <div key={role}>
                <dt>{role}</dt>
                <dd>{email}</dd>
              </div>
            )
          )}
          <dt>Password</dt>
          <dd>{DEMO_PASSWORD}</dd>
        </dl>
      </details>
    </>
  );
}
