// Stands in for the camera: paints what it sees, and decodes those pixels.

import jsQR from 'jsqr';
import { useEffect, useEffectEvent, useRef, useSyncExternalStore } from 'react';
import type { ScannerViewProps } from '../../../packages/mobile/src/device/types';
import { openNearby, openWebcam, type CameraSource } from './cameraSources';
import { switches } from './switches';

const FRAME_PX = 560;
const FRAME_MS = 80;
/** A real camera takes a moment to focus, in which you see what it sees. */
const FRAMES_TO_FOCUS = 5;

async function scanFrames(
  source: CameraSource,
  ctx: CanvasRenderingContext2D,
  signal: AbortSignal,
  onCode: (text: string) => void
) {
  for (let steady = 0; !signal.aborted;) {
    const picture = await source.readFrame();
    steady = picture ? steady + 1 : 0;
    ctx.clearRect(0, 0, FRAME_PX, FRAME_PX);
    if (picture) {
      const scale = FRAME_PX / Math.max(picture.width, picture.height);
      const [width, height] = [picture.width * scale, picture.height * scale];
      ctx.drawImage(
        picture,
        (FRAME_PX - width) / 2,
        (FRAME_PX - height) / 2,
        width,
        height
      );
    }
    if (steady >= FRAMES_TO_FOCUS && !signal.aborted) {
      const { data } = ctx.getImageData(0, 0, FRAME_PX, FRAME_PX);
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
    const ctx = canvas.current?.getContext('2d', { willReadFrequently: true });
    if (camera === 'missing' || !ctx) return failed();
    if (!active) return;
    const stop = new AbortController();
    (camera === 'webcam' ? openWebcam() : openNearby()).then(
      source =>
        scanFrames(source, ctx, stop.signal, text => decoded(text)).finally(
          source.close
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
