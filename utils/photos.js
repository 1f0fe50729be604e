import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { assertRule, RuleViolation } from '../league/ruleViolation';
import { formatCount } from '../league/text';

const MAX_UPLOAD_SIDE = 1920;

function throwUnreadable() {
  throw new RuleViolation('That file isn’t a picture we can read. Choose a JPEG or PNG.');
}

export async function requestPhotoAccess() {
  return (await requestMediaLibraryPermissionsAsync()).granted;
}

export async function choosePhotos(maxCount) {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
  }).catch(throwUnreadable);
  // Browsers and older Android pickers ignore selectionLimit.
  assertRule(
    !assets || assets.length <= maxCount,
    `Choose at most ${formatCount(maxCount, 'picture')}.`,
  );
  return assets ?? [];
}

/** Resolves to a JPEG `{ uri, base64 }` far below the upload limit. */
export async function shrinkPhoto({ uri, width, height }) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_UPLOAD_SIDE) {
    context.resize(width > height ? { width: MAX_UPLOAD_SIDE } : { height: MAX_UPLOAD_SIDE });
  }
  const image = await context.renderAsync().catch(throwUnreadable);
  return image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85, base64: true });
}
