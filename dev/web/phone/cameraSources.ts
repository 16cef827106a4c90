// What the camera can be pointed at. Each source gives pixels, never a payload.

import { createStore } from '../../../packages/mobile/src/services/store';

const SMALLEST_CODE_PX = 150;

export interface CameraSource {
  readFrame(): Promise<HTMLImageElement | ImageBitmap | null>;
  close?(): void;
}

/** The address of a picture held up to the camera. */
export const heldPicture = createStore<string | null>(null);

/** A large square drawing that nothing covers. */
function isVisibleCode(drawing: SVGSVGElement) {
  const { x, y, width, height } = drawing.getBoundingClientRect();
  if (width < SMALLEST_CODE_PX || Math.abs(width - height) > 1) return false;
  const top = drawing.ownerDocument.elementFromPoint(
    x + width / 2,
    y + height / 2
  );
  return drawing.parentElement?.contains(top);
}

/** On the demo page, or on its other phone. */
function pictureNearby() {
  const otherPhones = [...parent.document.querySelectorAll('iframe')]
    .filter(frame => frame !== frameElement)
    .map(frame => frame.contentDocument);
  const drawing = [frameElement?.ownerDocument, ...otherPhones]
    .flatMap(page => [...(page?.querySelectorAll('svg') ?? [])])
    .find(isVisibleCode);
  const markup = drawing && new XMLSerializer().serializeToString(drawing);
  return markup && `data:image/svg+xml,${encodeURIComponent(markup)}`;
}

export async function openNearby(): Promise<CameraSource> {
  return {
    async readFrame() {
      const src = heldPicture.get() ?? pictureNearby();
      if (!src) return null;
      const image = Object.assign(new Image(), { src });
      await image.decode();
      return image;
    },
  };
}

export async function openWebcam(): Promise<CameraSource> {
  const srcObject = await navigator.mediaDevices.getUserMedia({ video: true });
  const video = Object.assign(document.createElement('video'), {
    srcObject,
    muted: true,
  });
  await video.play();
  return {
    readFrame: () => createImageBitmap(video),
    close: () => srcObject.getTracks().forEach(track => track.stop()),
  };
}
