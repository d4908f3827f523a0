import { expect } from '@playwright/test';
import type { Locator, Page } from '@playwright/test';

export interface Dimensions {
  width: number;
  height: number;
}

/** The colours of a drawn picture's quarters, in reading order. */
export const QUARTERS = ['red', 'lime', 'blue', 'yellow'];
export const QUARTERS_TURNED_RIGHT = ['blue', 'red', 'yellow', 'lime'];

export const jpegFile = (buffer: Buffer) => ({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });

/** A JPEG of four coloured quarters, or of noise, which takes the most room. */
export async function drawJpeg(page: Page, size: Dimensions, motif: 'quarters' | 'noise' = 'quarters') {
  const base64 = await page.evaluate(
    async ({ width, height, colours, isNoise }) => {
      const canvas = new OffscreenCanvas(width, height);
      const pen = canvas.getContext('2d');
      for (const [at, colour] of colours.entries()) {
        pen.fillStyle = colour;
        pen.fillRect(((at % 2) * width) / 2, (Math.floor(at / 2) * height) / 2, width / 2, height / 2);
      }
      if (isNoise) {
        const OPAQUE = 0xff000000;
        const pixels = new Uint32Array(width * height).map(() => OPAQUE | (Math.random() * 2 ** 24));
        pen.putImageData(new ImageData(new Uint8ClampedArray(pixels.buffer), width), 0, 0);
      }
      const reader = new FileReader();
      reader.readAsDataURL(await canvas.convertToBlob({ type: 'image/jpeg' }));
      await new Promise((resolve) => (reader.onload = resolve));
      return String(reader.result).split(',')[1];
    },
    { ...size, colours: QUARTERS, isNoise: motif === 'noise' },
  );
  return jpegFile(Buffer.from(base64, 'base64'));
}

const PORTRAIT_EXIF = [
  'ffe1 0064 457869660000', // an APP1 segment of 100 bytes, named Exif
  '4d4d 002a 00000008', // big-endian TIFF
  '0002', // two entries:
  '0112 0003 00000001 00060000', // turn right to show
  '8825 0004 00000001 00000026', // where the GPS entries are
  '00000000',
  '0002', // two GPS entries:
  '0001 0002 00000002 4e000000', // north
  '0002 0005 00000003 00000044', // where the latitude is
  '00000000',
  '00000033 00000001 0000001c 00000001 00000028 00000001', // 51° 28′ 40″
];

/** As a phone held upright stores a photo: on its side, with a flag that says so, and with its place. */
export function asPortraitWithPlace({ buffer }: { buffer: Buffer }) {
  const exif = Buffer.from(PORTRAIT_EXIF.join('').replaceAll(' ', ''), 'hex');
  return jpegFile(Buffer.concat([buffer.subarray(0, 2), exif, buffer.subarray(2)]));
}

export const thumbnailIn = (place: Locator) => place.locator('img');

/** The dimensions and the quarters' colours of what an image shows. */
export async function pictureOf(image: Locator): Promise<Dimensions & { quarters: string[] }> {
  await expect(image).toBeVisible();
  return image.evaluate(async (shown: HTMLImageElement) => {
    await shown.decode();
    const pen = new OffscreenCanvas(2, 2).getContext('2d');
    pen.drawImage(shown, 0, 0, 2, 2);
    const names = { '100': 'red', '010': 'lime', '001': 'blue', '110': 'yellow' };
    const quarters = [0, 1, 2, 3].map((at) => {
      const [...channels] = pen.getImageData(at % 2, Math.floor(at / 2), 1, 1).data.subarray(0, 3);
      return names[channels.map((level) => Math.round(level / 255)).join('')] ?? 'other';
    });
    return { width: shown.naturalWidth, height: shown.naturalHeight, quarters };
  });
}

/** The full photo in the zoom view that is open. */
export const zoomedPhoto = (page: Page, description: string) =>
  page.getByRole('img', { name: description, exact: true });

/** From the next start on, the result tells how many pictures the page holds in memory. */
export async function countLivePictures(page: Page) {
  await page.addInitScript(() => {
    const { createObjectURL, revokeObjectURL } = URL;
    const live = (window['livePictures'] = new Set<string>());
    URL.createObjectURL = (blob) => {
      const address = createObjectURL(blob);
      live.add(address);
      return address;
    };
    URL.revokeObjectURL = (address) => {
      live.delete(address);
      revokeObjectURL(address);
    };
  });
  return () => page.evaluate<number>('livePictures.size');
}
