import { createHash, randomBytes } from 'node:crypto';
import { assertValidField } from '../../league/ruleViolation.js';
import { saveImageSchema } from '../../league/schemas/images.js';
import { getImageFileId, UNATTACHED_IMAGE_TTL_MS } from './attachments.js';

async function saveImage({ backend, user, input }) {
  const upload = Buffer.from(input.base64, 'base64');
  assertValidField(upload.length > 0, 'base64', 'That file is empty.');
  // Imported on demand, so that the other functions start without loading sharp.
  const { encodeImage } = await import('./encoding.js');
  const bytesBySize = await encodeImage(upload);
  const imageId = randomBytes(16).toString('hex');
  await backend.store.runTransaction((transaction) => {
    transaction.saveDocument('images', {
      id: imageId,
      uploaderId: user.id,
      contentHash: createHash('sha256').update(bytesBySize.full).digest('hex'),
      usage: null,
      createdAt: transaction.now,
      expiresAt: transaction.now + UNATTACHED_IMAGE_TTL_MS,
    });
    for (const [size, bytes] of Object.entries(bytesBySize)) {
      transaction.saveDocument('imageFiles', { id: getImageFileId(imageId, size), bytes });
    }
  });
  return { imageId };
}

export const saveImageAction = { schema: saveImageSchema, rateLimit: 'upload', execute: saveImage };
