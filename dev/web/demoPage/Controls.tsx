// The demo page's controls: the bus's GPS, and each phone's switches.

import type { ColourScheme } from '@shiftline/shared/look/tokens';
import { RotateCcw, SkipForward } from 'lucide-react';
import { Options } from '../Options';
import type { Switches } from '../phone/switches';
import { usePolled } from '../usePolled';
import { requestRide } from './api';
import type { DemoPhone } from './usePhone';

export function BusControls({ phones }: { phones: DemoPhone[] }) {
  const driving = usePolled(() =>
    phones
      .map(phone => phone.handles())
      .find(handles => handles?.usage.watchesRunning)
  );

  return (
    <section className="panel">
      <h2>The bus’s GPS</h2>
      <Options
        label="GPS"
        options={[
          ['timetable', 'Normal'],
          ['fast', 'Fast'],
          ['parked', 'Stuck'],
          ['lost', 'No fix'],
        ]}
        value={phones[0]?.switches?.gps}
        onChange={gps =>
          phones.forEach(phone => phone.handles()?.setSwitches({ gps }))
        }
      />
      {driving ? (
        <button className="action" onClick={driving.skipToNextStop}>
          <SkipForward size={15} /> Skip to the next stop
        </button>
      ) : (
        <button className="action" onClick={requestRide}>
          <RotateCcw size={15} /> Line up the next ride
        </button>
      )}
      <small>
        {driving
          ? 'The map follows within 10 seconds.'
          : 'For when you have ended this one.'}
      </small>
    </section>
  );
}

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
