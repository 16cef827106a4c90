// The page that `npm run dev` prints: two phones, a guide and the controls.

import { useState } from 'react';
import { LOGINS } from '../../demo/logins';
import { paletteStyle, systemScheme } from '../appearance';
import { BusControls, PhoneControls } from './Controls';
import { Guide } from './Guide';
import { Links } from './Links';
import { PhoneFrame } from './PhoneFrame';
import { SlipControl } from './SlipControl';
import { usePhone } from './usePhone';

export function DemoPage() {
  const [scheme, setScheme] = useState(systemScheme);
  const phones = [
    usePhone('Left', LOGINS.rider, scheme),
    usePhone('Right', LOGINS.driver, scheme),
  ];

  return (
    <div className="page demo-page" style={paletteStyle(scheme)}>
      <Guide />
      <main>
        {phones.map(phone => (
          <PhoneFrame key={phone.name} phone={phone} />
        ))}
      </main>
      <aside>
        <BusControls phones={phones} />
        <PhoneControls phones={phones} scheme={scheme} onScheme={setScheme} />
        <Links />
        <SlipControl phones={phones} />
      </aside>
    </div>
  );
}
