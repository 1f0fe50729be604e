import { readFile, writeFile } from 'node:fs/promises';
import { build } from 'esbuild';

const SERVER_SETTINGS = ['APP_BUNDLE_ID', 'APNS_KEY_ID', 'APNS_TEAM_ID', 'APNS_SANDBOX'];

const readJson = async (path) => JSON.parse(await readFile(path, 'utf8'));

/** The functions' manifest with each dependency pinned to its locked version. */
async function createManifest() {
  const manifest = await readJson('functions/package.json');
  const { packages } = await readJson('package-lock.json');
  const dependencies = Object.keys(manifest.dependencies).map((name) => {
    const locked = packages[`functions/node_modules/${name}`] ?? packages[`node_modules/${name}`];
    return [name, locked.version];
  });
  return { ...manifest, dependencies: Object.fromEntries(dependencies) };
}

/** Writes a directory that installs and deploys by itself, with league/ bundled in. */
export async function bundleFunctions(outputDirectory) {
  const missingNames = SERVER_SETTINGS.filter((name) => !process.env[name]);
  if (missingNames.length > 0)
    throw new Error(`Missing settings: ${missingNames.join(', ')}. See .env.example.`);
  await build({
    entryPoints: ['functions/index.js'],
    outfile: `${outputDirectory}/index.js`,
    bundle: true,
    format: 'esm',
    platform: 'node',
    packages: 'external',
  });
  await writeFile(
    `${outputDirectory}/package.json`,
    JSON.stringify(await createManifest(), null, 2),
  );
  await writeFile(
    `${outputDirectory}/.env`,
    SERVER_SETTINGS.map((name) => `${name}=${process.env[name]}\n`).join(''),
  );
}
