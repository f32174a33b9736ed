import { attempt } from 'es-toolkit';
import { z } from 'zod';
import { hubHostSchema, hubPortSchema, idSchema, joinCodeSchema } from './fields';

/** The content of the QR code that the hub displays. */
export interface ClassCode {
  hubHost: string;
  hubPort: number;
  classId: string;
  joinCode: string;
}

const CLASS_CODE_VERSION = 1;

const qrPayloadSchema = z.object({
  v: z.literal(CLASS_CODE_VERSION),
  host: hubHostSchema,
  port: hubPortSchema,
  class: idSchema,
  code: joinCodeSchema,
});

/** Returns null when `qrText` is not a class code. */
export function parseClassCode(qrText: string): ClassCode | null {
  const [, json] = attempt((): unknown => JSON.parse(qrText.trim()));
  const { data } = qrPayloadSchema.safeParse(json);
  return data ? { hubHost: data.host, hubPort: data.port, classId: data.class, joinCode: data.code } : null;
}

export function formatClassCode({ hubHost, hubPort, classId, joinCode }: ClassCode): string {
  return JSON.stringify({
    v: CLASS_CODE_VERSION,
    host: hubHost,
    port: hubPort,
    class: classId,
    code: joinCode,
  });
}
