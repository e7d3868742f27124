import { randomBytes } from 'node:crypto';

import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { createTestBackend } from '../../test/support/testBackend';
import { getImageResponse } from './getImageResponse';
import { resizeImage } from './resizeImage';
import { storeImage } from './storeImage';

const FIRESTORE_DOCUMENT_LIMIT_BYTES = 1024 * 1024;

function createImage(width: number, height: number, alpha = 1) {
  return sharp({ create: { width, height, channels: 4, background: { r: 30, g: 120, b: 40, alpha } } });
}

describe('resizeImage', () => {
  it('applies the EXIF orientation and strips the metadata', async () => {
    const photoBytes = await createImage(2800, 1400).withMetadata({ orientation: 6 }).jpeg().toBuffer();

    const metadata = await sharp((await resizeImage(photoBytes)).gallery).metadata();

    expect(metadata).toMatchObject({ format: 'webp', width: 700, height: 1400 });
    expect(metadata.exif).toBeUndefined();
  });

  it('keeps transparency and does not enlarge', async () => {
    const { grid } = await resizeImage(await createImage(100, 100, 0.5).png().toBuffer());

    expect(await sharp(grid).metadata()).toMatchObject({ hasAlpha: true, width: 100 });
  });

  it('fits an incompressible image into one document', async () => {
    const raw = { width: 1100, height: 1100, channels: 4 } as const;
    const noiseBytes = await sharp(randomBytes(1100 * 1100 * 4), { raw })
      .png()
      .toBuffer();

    const { grid, gallery } = await resizeImage(noiseBytes);

    expect(grid.length + gallery.length).toBeLessThan(FIRESTORE_DOCUMENT_LIMIT_BYTES);
  });
});

describe('uploadImage', () => {
  async function setUpTest() {
    const backend = await createTestBackend();
    const staff = await backend.addUser({ role: 'staff' });
    return (bytes: Buffer) =>
      backend.callFunction('uploadImage', { imageBase64: bytes.toString('base64') }, staff);
  }

  it('returns the same imageUrl for a repeated upload', async () => {
    const uploadBytes = await setUpTest();
    const photoBytes = await createImage(50, 50).jpeg().toBuffer();

    const firstResult = await uploadBytes(photoBytes);

    expect(firstResult.kind).toBe('ok');
    expect(await uploadBytes(photoBytes)).toEqual(firstResult);
  });

  it('reports a file that is not an image', async () => {
    const uploadBytes = await setUpTest();

    expect(await uploadBytes(Buffer.from('name,price'))).toEqual({ kind: 'unreadableImage' });
  });

  it('refuses a file above 10 MB', async () => {
    const uploadBytes = await setUpTest();

    expect(await uploadBytes(Buffer.alloc(10 * 1024 * 1024 + 3))).toMatchObject({ kind: 'invalidRequest' });
  });
});

describe('getImageResponse', () => {
  it('serves the requested size with immutable cache headers', async () => {
    const { database } = await createTestBackend();
    const imageUrl = await storeImage(database, await createImage(2000, 2000).jpeg().toBuffer());

    const { headers, body } = await getImageResponse(database, `/${imageUrl}/grid.webp`);

    expect(headers['Cache-Control']).toBe('public, max-age=31536000, immutable');
    expect(body && (await sharp(body).metadata()).width).toBe(600);
  });

  it.each(['/', `/${'0'.repeat(64)}/grid.webp`, `/${'0'.repeat(64)}/huge.webp`])(
    'answers %s with an uncached 404',
    async (path) => {
      const { database } = await createTestBackend();

      expect(await getImageResponse(database, path)).toMatchObject({
        status: 404,
        headers: { 'Cache-Control': 'no-store' },
      });
    },
  );
});
