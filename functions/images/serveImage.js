import { getImageFileId } from './attachments.js';

/** GET /{imageId}[?size=thumbnail]. The 128-bit random id is the only credential. */
export async function serveImage({ store }, request, response) {
  const imageId = request.path.match(/\/([0-9a-f]{32})$/)?.[1];
  const size = request.query.size === 'thumbnail' ? 'thumbnail' : 'full';
  const file = imageId && (await store.getDocument('imageFiles', getImageFileId(imageId, size)));
  if (!file) {
    response.sendStatus(404);
    return;
  }
  response.set({
    'Content-Type': 'image/jpeg',
    'Cache-Control': 'public, max-age=31536000, immutable',
    'X-Content-Type-Options': 'nosniff',
  });
  response.send(file.bytes);
}
