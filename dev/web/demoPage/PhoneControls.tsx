// Light or dark for the page, and each phone's own switches.

import type { ColourScheme } from '@shiftline/shared/look/tokens';
import { Options } from '../Options';
import type { Switches } from '../phone/switches';
import type { DemoPhone } from './usePhone';

interface Props {
  phones: DemoPhone[];
  scheme: ColourScheme;
  onScheme: (scheme: ColourScheme) => void;
}

const toggle = <Name extends keyof Switches>(
  label: string,
  name: Name,
  on: Switches[Name],
  off: Switches[Name]
) => ({ label, name, on, off });

const TOGGLES = [
  toggle('Offline', 'network', 'offline', 'online'),
  toggle('Leave the app', 'inFront', false, true),
  toggle('Use a webcam', 'camera', 'webcam', 'nearby'),
  toggle('Deny location', 'locationPermission', 'denied', 'granted'),
];

export function PhoneControls({ phones, scheme, onScheme }: Props) {
  return (
    <section className="panel">
      <div className="switch-row">
        <h2>Phones</h2>
        {phones.map(({ name }) => (
          <small key={name}>{name}</small>
        ))}
      </div>
      {TOGGLES.map(({ label, name, on, off }) => (
        <div key={name} className="switch-row">
          {label}
          {phones.map(phone => {
            const isOn = phone.switches?.[name] === on;
            return (
              <button
                key={phone.name}
                role="switch"
                aria-label={`${phone.name} phone: ${label}`}
                aria-checked={isOn}
                onClick={() =>
                  phone.handles()?.setSwitches({ [name]: isOn ? off : on })
                }
              />
            );
          })}
        </div>
      ))}
      <Options
        label="Appearance"
        options={[
          ['light', 'Light'],
          ['dark', 'Dark'],
        ]}
        value={scheme}
        onChange={onScheme}
      />
    </section>
  );
}
