// Stands in for the camera: paints what it sees, and decodes those pixels.

import jsQR from 'jsqr';
import { useEffect, useEffectEvent, useRef, useSyncExternalStore } from 'react';
import type { ScannerViewProps } from '../../../packages/mobile/src/device/types';
import { lookNearby, openWebcam, type Sight } from './cameraSights';
import { switches } from './switches';

const FRAME_PX = 560;
const FRAME_MS = 80;
/** A real camera takes a moment to focus, in which you see what it sees. */
const FRAMES_TO_FOCUS = 5;

async function film(
  sight: Sight,
  pen: CanvasRenderingContext2D,
  signal: AbortSignal,
  onCode: (text: string) => void
) {
  for (let steady = 0; !signal.aborted;) {
    const picture = await sight.look();
    steady = picture ? steady + 1 : 0;
    pen.clearRect(0, 0, FRAME_PX, FRAME_PX);
    if (picture) {
      const scale = FRAME_PX / Math.max(picture.width, picture.height);
      const [width, height] = [picture.width * scale, picture.height * scale];
      pen.drawImage(
        picture,
        (FRAME_PX - width) / 2,
        (FRAME_PX - height) / 2,
        width,
        height
      );
    }
    if (steady >= FRAMES_TO_FOCUS && !signal.aborted) {
      const { data } = pen.getImageData(0, 0, FRAME_PX, FRAME_PX);
      const code = jsQR(data, FRAME_PX, FRAME_PX, {
        inversionAttempts: 'dontInvert',
      });
      if (code) onCode(code.data);
    }
    await new Promise(resolve => setTimeout(resolve, FRAME_MS));
  }
}

export function CameraView({
  active,
  torch,
  onCode,
  onUnavailable,
}: ScannerViewProps) {
  const canvas = useRef<HTMLCanvasElement>(null);
  const { camera } = useSyncExternalStore(switches.subscribe, switches.get);
  const decoded = useEffectEvent(onCode);
  const failed = useEffectEvent(onUnavailable);

  useEffect(() => {
    const pen = canvas.current?.getContext('2d', { willReadFrequently: true });
    if (camera === 'missing' || !pen) return failed();
    if (!active) return;
    const stop = new AbortController();
    (camera === 'webcam' ? openWebcam() : lookNearby()).then(
      sight =>
        film(sight, pen, stop.signal, text => decoded(text)).finally(
          sight.close
        ),
      () => failed()
    );
    return () => stop.abort();
  }, [active, camera]);

  return (
    <div className="camera" data-source={camera} data-torch={torch}>
      <canvas ref={canvas} width={FRAME_PX} height={FRAME_PX} />
    </div>
  );
}
