// Asks for the camera once, and looks again on each return from Settings.

import { useEffect, useState } from 'react';
import { useDevice } from '../../../context/DeviceContext';
import { useForeground } from '../../../hooks/useForeground';

type CameraAccess = 'asking' | 'granted' | 'denied';

export function useCameraAccess(): CameraAccess {
  const { scanner } = useDevice();
  const isForeground = useForeground();
  const [access, setAccess] = useState<CameraAccess>('asking');

  useEffect(() => {
    void scanner
      .hasPermission()
      .then(granted => granted || scanner.requestPermission())
      .catch(() => false)
      .then(granted => setAccess(granted ? 'granted' : 'denied'));
  }, [scanner]);

  useEffect(() => {
    if (!isForeground || access !== 'denied') return;
    void scanner
      .hasPermission()
      .then(granted => granted && setAccess('granted'));
  }, [scanner, isForeground, access]);

  return access;
}
