import { execFileSync } from 'node:child_process';
import { existsSync, rmSync } from 'node:fs';
import { bundleFunctions } from './bundleFunctions.js';
import { EXPORT_ENVIRONMENT } from './exportEnvironment.js';

function exportApp(platform, ...options) {
  execFileSync(
    'expo',
    ['export', '--platform', platform, '--output-dir', `dist/${platform}`, ...options],
    {
      stdio: 'inherit',
      env: { ...process.env, ...EXPORT_ENVIRONMENT },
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
