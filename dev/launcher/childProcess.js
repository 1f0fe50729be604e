import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { createInterface } from 'node:readline';

/**
 * Starts a server whose output goes to `logFile`. `ready` resolves once a line matches
 * `readyPattern`. The process has its own group, so Ctrl-C reaches it only through `stop`.
 */
export function startServerProcess(command, args, { cwd, env, logFile, readyPattern }) {
  const child = spawn(command, args, {
    cwd,
    env: { ...process.env, ...env },
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const log = createWriteStream(logFile);
  child.stdout.pipe(log, { end: false });
  child.stderr.pipe(log, { end: false });

  const exited = once(child, 'exit');
  const ready = new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => readyPattern.test(line) && resolve());
    exited.then(
      ([code]) => reject(new Error(`${command} exited with code ${code}. See ${logFile}`)),
      reject,
    );
  });

  let isStopping = false;
  async function stop() {
    // A second SIGINT would make the Firebase CLI skip its clean shutdown.
    if (!isStopping) child.kill('SIGINT');
    isStopping = true;
    await exited;
  }
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, stop);
    child.once('exit', () => process.off(signal, stop));
  }
  return { ready, exited, stop };
}
