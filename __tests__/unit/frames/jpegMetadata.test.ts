import fc from 'fast-check';
import sharp from 'sharp';
import { removeJpegMetadata } from '@/services/capture/jpegMetadata';

const START_OF_IMAGE = Buffer.from([0xff, 0xd8]);

function createImage() {
  return sharp('assets/icon.png').resize(64).jpeg();
}

function createSegment(appNumber, payload) {
  const header = Buffer.from([0xff, 0xe0 + appNumber, 0, 0]);
  header.writeUint16BE(payload.length + 2, 2);
  return Buffer.concat([header, payload]);
}

function insertSegments(jpeg, segments) {
  return Buffer.concat([START_OF_IMAGE, ...segments, jpeg.subarray(START_OF_IMAGE.length)]);
}

function removeMetadata(jpeg) {
  return Buffer.from(removeJpegMetadata(jpeg.toString('base64')), 'base64');
}

it("removes an encoder's Exif data and ICC profile", async () => {
  const jpeg = await createImage()
    .withExif({ IFD0: { Software: 'encoder' } })
    .withIccProfile('srgb')
    .toBuffer();

  expect(removeMetadata(jpeg)).toEqual(await createImage().toBuffer());
});

it.each([0, 14])('keeps an APP%i segment', async (appNumber) => {
  const jpeg = insertSegments(await createImage().toBuffer(), [createSegment(appNumber, Buffer.alloc(14))]);

  expect(removeMetadata(jpeg)).toEqual(jpeg);
});

it('removes any APP1 to APP13 segments, whatever they contain', async () => {
  const jpeg = await createImage().toBuffer();
  const segmentArbitrary = fc
    .tuple(fc.integer({ min: 1, max: 13 }), fc.uint8Array({ maxLength: 600, size: 'max' }))
    .map(([appNumber, payload]) => createSegment(appNumber, payload));

  fc.assert(
    fc.property(fc.array(segmentArbitrary), (segments) => {
      expect(removeMetadata(insertSegments(jpeg, segments))).toEqual(jpeg);
    }),
    { seed: 1 },
  );
});
