import { readFile } from 'node:fs/promises';
import { crc32, deflateSync } from 'node:zlib';
import { attachmentApi } from '@aiteam/contract/attachments';
import fc from 'fast-check';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { makeTeam } from '../../testing/factories';
import { useServer } from '../../testing/server';

const server = useServer();

const download = async (path) => Buffer.from(await (await fetch(new URL(path, server.url))).arrayBuffer());
const pixels = (image) => sharp(image, { failOn: 'warning' }).rotate().raw().toBuffer();

async function share(content) {
  const { admin, general } = await makeTeam(server);
  const file = new File([new Uint8Array(content)], 'shared');
  const attachment = await admin.api(attachmentApi.upload, { body: { channelId: general.id }, file });
  return { ...attachment, served: await download(attachment.url) };
}

/** The fractions 51/1 and 30/1, which start the latitude, in either byte order. */
const LATITUDES = ['3300000001000000' + '1e00000001000000', '0000003300000001' + '0000001e00000001'];
const hasLatitude = (bytes) => LATITUDES.some((hex) => bytes.includes(hex, 0, 'hex'));

const XMP = `<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
<rdf:Description xmlns:exif="http://ns.adobe.com/exif/1.0/" exif:GPSLatitude="51,30.441N">
<exif:GPSLongitude>0,7.6656W</exif:GPSLongitude></rdf:Description></rdf:RDF></x:xmpmeta>`;

const drawing = () =>
  sharp(Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="80" height="40"><circle r="30"/></svg>'));

const located = (format) =>
  drawing()
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Model: 'Drawn' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 26/1' } })
    .withXmp(XMP)
    .toFormat(format)
    .toBuffer();

it.each(['jpeg', 'png', 'webp', 'avif'])(
  'serves a %s with every pixel, and no coordinates',
  async (format) => {
    const original = await located(format);
    expect(hasLatitude(original)).toBe(true);
    const { served } = await share(original);
    const { exif, xmp } = await sharp(served).metadata();

    expect(hasLatitude(served)).toBe(false);
    expect(`${xmp}${served}`).not.toMatch(/51,30|0,7\.66/);
    expect(String(exif)).toContain('Drawn');
    expect(await pixels(served)).toEqual(await pixels(original));
  },
);

it('gives a HEIC photo a preview that every client can show, and no coordinates', async () => {
  // Red on the left and blue on the right, 128 by 64.
  const original = await readFile(new URL('./located.heic', import.meta.url));
  expect(hasLatitude(original)).toBe(true);
  const photo = await share(original);
  expect(photo).toMatchObject({ kind: 'image', mimeType: 'image/heic', width: 128, height: 64 });
  expect(hasLatitude(photo.served)).toBe(false);
  expect(String(photo.served)).not.toContain('51,30');

  const preview = await download(photo.previewUrl);
  expect((await sharp(preview).metadata()).format).toBe('webp');
  const [red, , blue] = await pixels(preview);
  expect([red > 200, blue < 50]).toEqual([true, true]);
});

it("drops a PNG's compressed metadata", async () => {
  const plain = await drawing().png().toBuffer();
  const body = Buffer.concat([Buffer.from('iTXtXML:com.adobe.xmp\0\x01\0\0\0'), deflateSync(XMP)]);
  const chunk = Buffer.concat([Buffer.alloc(4), body, Buffer.alloc(4)]);
  chunk.writeUInt32BE(body.length - 4);
  chunk.writeUInt32BE(crc32(body), body.length + 4);
  const original = Buffer.concat([plain.subarray(0, 33), chunk, plain.subarray(33)]);
  expect(String((await sharp(original).metadata()).xmp)).toContain('51,30');

  const { served } = await share(original);
  expect((await sharp(served).metadata()).xmp).toBeUndefined();
  expect(await pixels(served)).toEqual(await pixels(plain));
});

const MP4 = '\0\0\0\x18ftypmp42\0\0\0\0mp42isom';

it.each([100, 65_000, 65_500])("erases a video's coordinates at byte %i, and nothing else", async (gap) => {
  const video = (place) => Buffer.from(`${MP4}${'\x07'.repeat(gap)}\xa9xyz${place}end`, 'latin1');
  const place = '+51.5074-000.1278+011.000/';
  const { served, kind } = await share(video(place));
  expect(kind).toBe('video');
  expect(served.equals(video(' '.repeat(place.length)))).toBe(true);
});

it('changes no byte of a document, or of a photo without coordinates', async () => {
  for (const content of [
    Buffer.from(XMP),
    await drawing()
      .withExif({ IFD0: { Model: 'Drawn' } })
      .png()
      .toBuffer(),
  ])
    expect((await share(content)).served).toEqual(content);
});

it('accepts a photo however its metadata is damaged, and keeps its size', async () => {
  const original = await located('jpeg');
  const damage = fc.array(fc.tuple(fc.integer({ min: 12, max: 400 }), fc.nat(255)), {
    minLength: 5,
    maxLength: 40,
  });
  await fc.assert(
    fc.asyncProperty(damage, fc.integer({ min: 12, max: original.length }), async (changes, length) => {
      const damaged = Buffer.from(original);
      for (const [at, byte] of changes) damaged[at] = byte;
      expect((await share(damaged.subarray(0, length))).served).toHaveLength(length);
    }),
    { seed: 1, numRuns: 20 },
  );
});
