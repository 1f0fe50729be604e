import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { startEmulators } from './emulators.js';

// Usage: node dev/launcher/runWithEmulators.js "<shell command>"

try {
  const emulators = await startEmulators();
  const [exitCode] = await once(
    spawn(process.argv.slice(2).join(' '), { shell: true, stdio: 'inherit' }),
    'exit',
  );
  await emulators.stop();
  process.exitCode = exitCode ?? 1;
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
