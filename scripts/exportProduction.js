import { execFileSync } from 'node:child_process';
import { existsSync, rmSync } from 'node:fs';
import { bundleFunctions } from './bundleFunctions.js';

const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1',
  EXPO_UNSTABLE_TREE_SHAKING: '1',
};

function exportApp(platform, ...options) {
  execFileSync(
    'expo',
    ['export', '--platform', platform, '--output-dir', `dist/${platform}`, ...options],
    {
      stdio: 'inherit',
      env: { ...process.env, ...EXPO_ENVIRONMENT },
    },
  );
}

try {
  if (existsSync('.env')) process.loadEnvFile('.env');
  rmSync('dist', { recursive: true, force: true });
  await bundleFunctions('dist/functions');
  // Metro's cache would keep the settings that an earlier export inlined.
  exportApp('web', '--clear');
  exportApp('ios');
  exportApp('android');
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
