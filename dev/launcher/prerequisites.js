import { once } from 'node:events';
import { createServer } from 'node:net';
import which from 'which';

const INSTALL_HINTS = {
  firebase: 'Install the Firebase CLI: npm install --global firebase-tools@14',
  java: 'Install Java, which the Firestore emulator runs on.',
};

export function assertEmulatorPrograms() {
  for (const [program, hint] of Object.entries(INSTALL_HINTS)) {
    if (!which.sync(program, { nothrow: true }))
      throw new Error(`"${program}" is not on PATH. ${hint}`);
  }
}

export async function assertPortsFree(portsByName, host) {
  for (const [name, port] of Object.entries(portsByName)) {
    const server = createServer().listen(port, host);
    await once(server, 'listening').catch((error) => {
      if (error.code !== 'EADDRINUSE') throw error;
      throw new Error(
        `Port ${port} (${name}) is in use. Stop the program that holds it and try again.`,
      );
    });
    await once(server.close(), 'close');
  }
}
