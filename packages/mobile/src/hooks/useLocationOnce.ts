// At most one reading of the rider's position for a screen. It stays in the
// screen's memory: nothing here watches, saves or sends it.

import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { Point } from '@shiftline/shared/rules/geo';
import { useDevice } from '../context/DeviceContext';
import type { LocationFault } from '../device/types';
import { pointOf } from '../helpers/routeScene';
import { readPreference, savePreference } from '../services/preferences';

interface Reading {
  point?: Point;
  status?: 'locating' | LocationFault;
}

/** Whether to read the location on opening, without a tap. */
type AutoLocate = 'always' | 'if_agreed' | 'never';

export function useLocationOnce(autoLocate: AutoLocate) {
  const { location } = useDevice();
  const [reading, setReading] = useState<Reading>({});
  const isOpen = useRef(false);

  async function locate() {
    if (reading.point || reading.status === 'locating') return;
    setReading({ status: 'locating' });
    const agreed = await location.requestPermission();
    savePreference('locationAgreed', String(agreed));
    if (!isOpen.current) return;
    const result = agreed ? await location.readOnce() : 'denied';
    setReading(
      typeof result === 'string'
        ? { status: result }
        : { point: pointOf(result) }
    );
  }

  const locateOnOpening = useEffectEvent(async () => {
    const wanted =
      autoLocate === 'if_agreed'
        ? (await readPreference('locationAgreed')) === 'true'
        : autoLocate === 'always';
    if (wanted) await locate();
  });

  useEffect(() => {
    isOpen.current = true;
    void locateOnOpening();
    return () => {
      isOpen.current = false;
    };
  }, []);

  return { ...reading, locate };
}
