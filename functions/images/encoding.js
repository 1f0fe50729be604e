import sharp from 'sharp';
import { LIMITS } from '../../league/limits.js';
import { assertRule, RuleViolation } from '../../league/ruleViolation.js';

const MAX_STORED_BYTES = 900_000;
const THUMBNAIL = { maxSide: 320, quality: 72 };

// The last step keeps even pure noise below MAX_STORED_BYTES.
const FULL_SIZE_STEPS = [
  { maxSide: 1920, quality: 80 },
  { maxSide: 1440, quality: 68 },
  { maxSide: 1024, quality: 55 },
];

const INVALID_ARGUMENT = { code: 'invalid-argument' };

// Only these two decoders ever see an upload.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer'] });

function throwUnreadable() {
  throw new RuleViolation('That file isn’t a readable JPEG or PNG picture.', INVALID_ARGUMENT);
}

/** Applies the EXIF orientation. sharp drops all metadata from its output. */
function encodeJpeg(bytes, { maxSide, quality }) {
  return sharp(bytes)
    .autoOrient()
    .resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality })
    .toBuffer()
    .catch(throwUnreadable);
}

export async function encodeImage(bytes) {
  // metadata() reads the header only, so an oversized image is refused without decoding it.
  const { width, height } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(throwUnreadable);
  assertRule(
    width * height <= LIMITS.imagePixels,
    `That picture is too large. The limit is ${LIMITS.imagePixels / 1e6} megapixels.`,
    INVALID_ARGUMENT,
  );
  let full;
  for (const step of FULL_SIZE_STEPS) {
    full = await encodeJpeg(bytes, step);
    if (full.length < MAX_STORED_BYTES) break;
  }
  return { full, thumbnail: await encodeJpeg(full, THUMBNAIL) };
}
