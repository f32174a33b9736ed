import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseListenOptions } from '@dev/runner/listenOptions';
import { checkPortAvailable, checkPrerequisites } from '@dev/runner/preflight';
import { runWithServers } from '@dev/runner/supervisor';

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'runner-'));
const logPath = path.join(temporaryDirectory, 'servers.log');

afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

async function createServerProcess() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return {
    name: 'sample',
    command: `node -e "net.createServer().listen(${port}, '127.0.0.1')"`,
    ports: [port],
  };
}

describe('parseListenOptions', () => {
  it('defaults to loopback', () => {
    expect(parseListenOptions(['--port', '8765'])).toEqual({ host: '127.0.0.1', port: 8765 });
  });

  it.each(['abc', '0', '65536', '80.5'])('rejects port %s', (port) => {
    expect(() => parseListenOptions(['--port', port])).toThrow('--port must be an integer from 1 to 65535');
  });
});

describe('checkPrerequisites', () => {
  it('names a missing program', () => {
    expect(() => checkPrerequisites(temporaryDirectory)).toThrow('`java` is not on PATH.');
  });
});

describe('runWithServers', () => {
  it('names a port that is in use', async () => {
    const server = await createServerProcess();

    const secondStart = runWithServers([server], logPath, () => runWithServers([server], logPath, jest.fn()));

    await expect(secondStart).rejects.toThrow(`Port ${server.ports[0]} (sample) is in use.`);
  });

  it('stops the servers when the task rejects', async () => {
    const server = await createServerProcess();

    const run = runWithServers([server], logPath, () => Promise.reject(new Error('task failed')));

    await expect(run).rejects.toThrow('task failed');
    await expect(checkPortAvailable('sample', '127.0.0.1', server.ports[0])).resolves.toBeUndefined();
  });

  it('reports the exit code and output of a server that exits', async () => {
    const server = await createServerProcess();
    const script = `http.createServer(() => { console.log('fatal', 42); process.exit(3); }).listen(${server.ports[0]}, '127.0.0.1')`;

    const run = runWithServers([{ ...server, command: `node -e "${script}"` }], logPath, (signal) =>
      Promise.allSettled([fetch(`http://127.0.0.1:${server.ports[0]}`), once(signal, 'abort')]),
    );

    await expect(run).rejects.toThrow(/sample exited with code 3\..*fatal 42/s);
  });
});
