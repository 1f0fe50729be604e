import path from 'node:path';
import cloneDeepWith from 'lodash/cloneDeepWith';
import appJson from '../app.json';

/** The production app.json, with its asset paths resolved from the repository's root. */
export default function createDevConfig({ projectRoot }) {
  const resolveAssetPath = (value) =>
    String(value).startsWith('./assets/') ? path.join(projectRoot, '..', value) : undefined;
  return cloneDeepWith(appJson, resolveAssetPath);
}
