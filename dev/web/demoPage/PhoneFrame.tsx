// A phone on the demo page, under its choice of test login.

import { ChevronsUpDown } from 'lucide-react';
import { useCallback, useState } from 'react';
import { LOGINS, type Login } from '../../demo/logins';
import type { DemoPhone } from './usePhone';

const SCREEN = { width: 390, height: 820 };

const CHOICES: [label: string, login: Login][] = [
  ['Rider', LOGINS.rider],
  ['Driver', LOGINS.driver],
  ['Relief driver', LOGINS.reliefDriver],
  ['Manager', LOGINS.manager],
  ['New rider', LOGINS.newRider],
];

const loginWith = (id?: string) =>
  CHOICES.find(([, login]) => login.id === id)?.[1];

export function PhoneFrame({ phone }: { phone: DemoPhone }) {
  const { name, user, startCount, fault, switchTo } = phone;
  const [scale, setScale] = useState(1);

  const fitTo = useCallback((screen: HTMLDivElement) => {
    const observer = new ResizeObserver(() =>
      setScale(screen.getBoundingClientRect().width / SCREEN.width)
    );
    observer.observe(screen);
    return () => observer.disconnect();
  }, []);

  return (
    <div className="phone-frame">
      <label>
        <select
          aria-label={`${name} phone’s login`}
          value={user?.id ?? ''}
          onChange={({ target }) => switchTo(loginWith(target.value))}
        >
          {CHOICES.map(([label, { id, fullName }]) => (
            <option key={id} value={id}>
              {label} · {fullName}
            </option>
          ))}
          {user && !loginWith(user.id) && (
            <option value={user.id}>{user.fullName}</option>
          )}
          <option value="">Signed out</option>
        </select>
        <ChevronsUpDown size={15} />
      </label>
      {fault && <p role="alert">{fault}</p>}
      <div className="handset">
        <div ref={fitTo}>
          {startCount > 0 && (
            <iframe
              key={startCount}
              name={name}
              title={`${name} phone`}
              src="/phone/"
              style={{ ...SCREEN, transform: `scale(${scale})` }}
            />
          )}
        </div>
      </div>
    </div>
  );
}
