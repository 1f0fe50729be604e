import { assertPermitted, assertRule } from '../../league/ruleViolation.js';
import { DAY_MS } from '../../league/time.js';

export const UNATTACHED_IMAGE_TTL_MS = DAY_MS;

export const getImageFileId = (imageId, size) => `${imageId}_${size}`;

export const getImageUrl = (backend, imageId) =>
  imageId ? `${backend.imageBaseUrl}/${imageId}` : null;

/** An image has one `usage`, so that releasing an avatar or icon can never delete evidence. */
export async function attachImage(transaction, { imageId, userId, usage }) {
  const image = await transaction.getDocument('images', imageId);
  assertRule(image, 'That picture has expired. Attach it again.');
  assertPermitted(image.uploaderId === userId, 'You can only attach a picture that you uploaded.');
  assertRule(
    [null, usage].includes(image.usage),
    'That picture is in use elsewhere. Attach it again.',
  );
  return transaction.saveDocument('images', { ...image, usage, expiresAt: null });
}

export function releaseImage(transaction, imageId) {
  transaction.mergeFields('images', imageId, {
    usage: null,
    expiresAt: transaction.now + UNATTACHED_IMAGE_TTL_MS,
  });
}

/** Either id may be null. */
export async function replaceImage(transaction, { previousImageId, ...attachment }) {
  if (attachment.imageId === previousImageId) return;
  if (attachment.imageId) await attachImage(transaction, attachment);
  if (previousImageId) releaseImage(transaction, previousImageId);
}

export function deleteImage(transaction, imageId) {
  transaction.deleteDocument('images', imageId);
  transaction.deleteDocument('imageFiles', getImageFileId(imageId, 'full'));
  transaction.deleteDocument('imageFiles', getImageFileId(imageId, 'thumbnail'));
}

export function deleteImageIfExpired({ store }, imageId) {
  return store.runTransaction(async (transaction) => {
    const image = await transaction.getDocument('images', imageId);
    if (image?.expiresAt && image.expiresAt <= transaction.now) deleteImage(transaction, imageId);
  });
}
