import * as z from 'zod/mini';
import { LIMITS } from '../limits.js';

function getDecodedByteCount(base64) {
  const paddingLength = base64.slice(-2).split('=').length - 1;
  return Math.floor((base64.length * 3) / 4) - paddingLength;
}

export const saveImageSchema = z.object({
  base64: z.string('Choose a picture.').check(
    z.minLength(1, 'Choose a picture.'),
    z.refine(
      (base64) => getDecodedByteCount(base64) <= LIMITS.imageBytes,
      `That image is too large. The limit is ${LIMITS.imageBytes / 1024 ** 2} MB.`,
    ),
  ),
});
