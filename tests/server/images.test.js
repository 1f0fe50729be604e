import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { executeAction } from '../../functions/api/executeAction.js';
import { saveImageAction } from '../../functions/images/saveImage.js';
import { LIMITS, RATE_LIMITS } from '../../league/limits.js';
import { assertFields, assertRefused } from '../support/assertions.js';
import { createReportedMatch } from '../support/scenarios.js';
import { TestServer } from '../support/testServer.js';

const NEXT_DAY = '2027-01-12T12:00Z';

const createPicture = () =>
  sharp({ create: { width: 200, height: 100, channels: 3, background: 'green' } });

async function uploadBytes(bytes) {
  const player = await new TestServer().createPlayer('Uploader');
  const { server } = player;
  const { imageId } = await executeAction(server, saveImageAction, {
    auth: player.auth,
    data: { base64: bytes.toString('base64') },
  });
  return {
    server,
    player,
    imageId,
    stored: (await server.store.getDocument('imageFiles', `${imageId}_full`)).bytes,
  };
}

/** A PNG whose header declares 30,000 × 30,000 pixels. Its data could not be decoded. */
async function createHugePngHeader() {
  const png = await createPicture().png().toBuffer();
  png.writeUInt32BE(30_000, 16);
  png.writeUInt32BE(30_000, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

const INVALID_UPLOADS = {
  'an SVG': [
    Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    /JPEG or PNG/,
  ],
  'a WebP': [await createPicture().webp().toBuffer(), /JPEG or PNG/],
  'plain text': [Buffer.from('not a picture'), /JPEG or PNG/],
  'a truncated PNG': [(await createPicture().png().toBuffer()).subarray(0, 90), /JPEG or PNG/],
  'a file over 8 MB': [Buffer.alloc(LIMITS.imageBytes + 1), /8 MB/],
  'a huge-pixel PNG by its header': [await createHugePngHeader(), /megapixels/],
};

for (const [name, [bytes, message]] of Object.entries(INVALID_UPLOADS)) {
  test(`saveImage refuses ${name}`, () => assertRefused(uploadBytes(bytes), message));
}

test('a rotated photo is stored upright and without metadata', async () => {
  const { stored } = await uploadBytes(
    await createPicture().jpeg().withMetadata({ orientation: 6 }).toBuffer(),
  );
  const { format, width, height, exif } = await sharp(stored).metadata();
  assert.deepEqual(
    { format, width, height, exif },
    { format: 'jpeg', width: 100, height: 200, exif: undefined },
  );
});

test('pure noise is stored under 900 KB', async () => {
  const noise = sharp(randomBytes(1600 * 1600 * 3), {
    raw: { width: 1600, height: 1600, channels: 3 },
  });
  assert.ok((await uploadBytes(await noise.png().toBuffer())).stored.length < 900_000);
});

test('an unattached image is deleted after a day', async () => {
  const { server } = await uploadBytes(await createPicture().png().toBuffer());
  await server.runDueWork(NEXT_DAY);
  assert.deepEqual(await server.findDocuments('imageFiles'), []);
});

test('a replaced avatar is deleted after a day and its replacement kept', async () => {
  const { server, player, imageId } = await uploadBytes(await createPicture().png().toBuffer());
  const replacementId = await player.createImage();
  await player.callAction('setAvatar', { imageId });
  await player.callAction('setAvatar', { imageId: replacementId });
  await server.runDueWork(NEXT_DAY);
  assert.deepEqual(
    (await server.findDocuments('images')).map(({ id }) => id),
    [replacementId],
  );
});

test('the screenshot of a withdrawn report is kept', async () => {
  const { server, home, report } = await createReportedMatch();
  await home.callAction('withdrawReport', report);
  await server.runDueWork('2027-02-01T12:00Z');
  assert.deepEqual(
    (await server.findDocuments('images')).map(({ id }) => id),
    report.imageIds,
  );
});

test('evidence cannot become an avatar, whose replacement would delete it', async () => {
  const { home, report } = await createReportedMatch();
  await assertRefused(
    home.callAction('setAvatar', { imageId: report.imageIds[0] }),
    /in use elsewhere/,
  );
});

test('an upload beyond the hourly limit is refused', async () => {
  const { server, player } = await uploadBytes(await createPicture().png().toBuffer());
  const counters = await server.findDocuments('rateLimits');
  const { id } = counters.find((counter) => counter.id.includes('_upload_'));
  await server.store.mergeFields('rateLimits', id, { count: RATE_LIMITS.upload.maxCount });
  await assertRefused(
    executeAction(server, saveImageAction, { auth: player.auth, data: { base64: 'AAAA' } }),
    { code: 'resource-exhausted' },
  );
});

test('a player cannot remove the screenshot of a pending report', async () => {
  const { server, home } = await createReportedMatch();
  const [{ id: evidenceId }] = await server.findDocuments('resultEvidence');
  await assertRefused(home.callAction('removeEvidence', { evidenceId }), /settled or withdrawn/);
});

for (const role of ['uploader', 'admin', 'moderator']) {
  test(`the ${role} can delete a screenshot, and is recorded`, async () => {
    const { server, home, owner, fixtureId } = await createReportedMatch();
    await home.callAction('withdrawReport', { fixtureId });
    const moderator = await server.createPlayer('Moderator');
    await server.store.mergeFields('moderators', moderator.id, {});
    const [{ id: evidenceId }] = await server.findDocuments('resultEvidence');
    const remover = { uploader: home, admin: owner, moderator }[role];
    await remover.callAction('removeEvidence', { evidenceId });
    assert.deepEqual(await server.findDocuments('images'), []);
    assertFields(await server.store.getDocument('resultEvidence', evidenceId), {
      imageUrl: null,
      removedBy: remover.id,
    });
  });
}
