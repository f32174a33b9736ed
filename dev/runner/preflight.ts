import { once } from 'node:events';
import { createServer } from 'node:net';
import which from 'which';

const INSTALL_HINTS = {
  java: 'The Firestore emulator needs a JDK.',
  firebase: 'Install the Firebase CLI (the npm package firebase-tools) globally.',
};

export function checkPrerequisites(searchPath = process.env.PATH): void {
  for (const [program, hint] of Object.entries(INSTALL_HINTS)) {
    if (!which.sync(program, { path: searchPath, nothrow: true })) {
      throw new Error(`\`${program}\` is not on PATH. ${hint} The README lists the prerequisites.`);
    }
  }
}

export async function checkPortAvailable(serverName: string, host: string, port: number): Promise<void> {
  const server = createServer().listen(port, host);
  try {
    await once(server, 'listening');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    throw new Error(`Port ${port} (${serverName}) is in use. Stop the process that listens on it and retry.`);
  }
  await once(server.close(), 'close');
}
