import { z } from 'zod';
import { idSchema, timestampSchema } from './fields';

/** The `recipientId` of a command for every student of the class. */
export const ALL_RECIPIENTS = 'all';

export const captureModeSchema = z.enum(['presenting', 'demo']);
export type CaptureMode = z.infer<typeof captureModeSchema>;

const commandBodySchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('capture_start'),
    payload: z.object({ requestId: idSchema, mode: captureModeSchema }),
  }),
  z.object({ type: z.literal('capture_stop'), payload: z.object({ requestId: idSchema }) }),
  z.object({
    type: z.literal('relay_start'),
    payload: z.object({ requestId: idSchema, presenterId: idSchema, presenterName: z.string() }),
  }),
  z.object({ type: z.literal('relay_stop'), payload: z.object({ requestId: idSchema }) }),
  z.object({ type: z.literal('file_offer'), payload: z.object({ transferId: idSchema }) }),
  z.object({ type: z.literal('links_update'), payload: z.object({}) }),
  z.object({ type: z.literal('kick'), payload: z.object({}) }),
]);
export type CommandBody = z.infer<typeof commandBodySchema>;

export const commandSchema = z.intersection(
  commandBodySchema,
  z.object({ recipientId: idSchema, issuedAt: timestampSchema, expiresAt: timestampSchema }),
);
export type HubCommand = z.infer<typeof commandSchema> & { id: string };

export const ackSchema = z.object({
  commandId: idSchema,
  studentId: idSchema,
  status: z.enum([
    'received',
    'capture_started',
    'capture_denied',
    'capture_failed',
    'capture_stopped',
    'file_saved',
    'no_space',
    'file_too_large',
    'download_failed',
  ]),
});
export type Ack = z.infer<typeof ackSchema>;
export type AckStatus = Ack['status'];
