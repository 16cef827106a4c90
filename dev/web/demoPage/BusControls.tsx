// How the GPS drives the bus, whichever phone the driver is on.

import { RotateCcw, SkipForward } from 'lucide-react';
import { Options } from '../Options';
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
