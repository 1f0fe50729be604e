import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import serveStatic from 'serve-handler';
import { LOOPBACK_HOST, PORTS } from '../../dev/emulatorConfig.js';
import { ROOT_DIRECTORY, RUNTIME_DIRECTORY } from '../../dev/launcher/emulators.js';
import { EXPORT_ENVIRONMENT, OFFLINE_ENVIRONMENT } from '../../scripts/exportEnvironment.js';

const BUILD_DIRECTORY = path.join(RUNTIME_DIRECTORY, 'web');

export const BLANK_PAGE_PATH = '/blank';

/** Builds the dev entry for the web, unless SKIP_BUILD is set, and serves it. Returns a stop function. */
export default async function startWebServer() {
  if (!process.env.SKIP_BUILD) {
    execFileSync(
      'npx',
      [
        'expo',
        'export',
        '--platform',
        'web',
        '--output-dir',
        BUILD_DIRECTORY,
        '--max-workers',
        String(availableParallelism()),
        'dev',
      ],
      {
        cwd: ROOT_DIRECTORY,
        // CI takes the time to test a bundle optimized as in production.
        env: { ...process.env, ...(process.env.CI ? EXPORT_ENVIRONMENT : OFFLINE_ENVIRONMENT) },
      },
    );
  }
  const options = {
    public: BUILD_DIRECTORY,
    rewrites: [{ source: '**', destination: '/index.html' }],
  };
  const server = createServer((request, response) =>
    request.url === BLANK_PAGE_PATH
      ? response.writeHead(200, { 'Content-Type': 'text/html' }).end()
      : serveStatic(request, response, options),
  );
  await once(server.listen(PORTS.app, LOOPBACK_HOST), 'listening');
  return () => server.close();
}
