// Usage: tsx dev/hub/serve.ts --port <number> [--host <address>]
import { context } from 'esbuild';
import { parseListenOptions } from '@dev/runner/listenOptions';

async function serveHubPage(): Promise<void> {
  const listenOptions = parseListenOptions(process.argv.slice(2));
  const buildContext = await context({
    absWorkingDir: __dirname,
    entryPoints: ['page/index.html', 'page/main.tsx', 'page/styles/index.css', 'simulation/studentWorker.ts'],
    entryNames: '[name]',
    loader: { '.html': 'copy' },
    bundle: true,
    format: 'esm',
    jsx: 'automatic',
    sourcemap: true,
    // The server rebuilds in memory on each request, so nothing is written to outdir.
    outdir: 'dist',
    write: false,
  });
  await buildContext.rebuild();
  await buildContext.serve(listenOptions);
}

void serveHubPage();
