// The page that `npm run dev` prints: two phones, a guide and the controls.

import { useState } from 'react';
import { LOGINS } from '../../demo/logins';
import { paletteStyle, systemScheme } from '../appearance';
import { BusControls } from './BusControls';
import { Doors } from './Doors';
import { Guide } from './Guide';
import { PhoneControls } from './PhoneControls';
import { PhoneStand } from './PhoneStand';
import { usePhone } from './usePhone';

export function Stage() {
  const [scheme, setScheme] = useState(systemScheme);
  const phones = [
    usePhone('Left', LOGINS.rider, scheme),
    usePhone('Right', LOGINS.driver, scheme),
  ];

  return (
    <div className="page stage" style={paletteStyle(scheme)}>
      <Guide />
      <main>
        {phones.map(phone => (
          <PhoneStand key={phone.name} phone={phone} />
        ))}
      </main>
      <aside>
        <BusControls phones={phones} />
        <PhoneControls phones={phones} scheme={scheme} onScheme={setScheme} />
        <Doors />
      </aside>
    </div>
  );
}
