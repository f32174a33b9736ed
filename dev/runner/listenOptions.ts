import { parseArgs } from 'node:util';
import { LOOPBACK_HOST } from '@dev/emulators/ports';
import { hubPortSchema } from '@protocol/fields';

/** Parses `--port <number> [--host <address>]`. */
export function parseListenOptions(args: string[]): { host: string; port: number } {
  const { values } = parseArgs({
    args,
    options: { host: { type: 'string', default: LOOPBACK_HOST }, port: { type: 'string' } },
  });
  const { data: port } = hubPortSchema.safeParse(Number(values.port));
  if (!port) throw new Error(`--port must be an integer from 1 to 65535; received ${values.port}.`);
  return { host: values.host, port };
}
