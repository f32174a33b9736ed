import { z } from 'zod';
import { captureModeSchema } from './commands';
import { idSchema, timestampSchema } from './fields';

/** `frames/{studentId}`: the stream's keep-alive, because an unchanged screen writes no chunk. */
export const frameStatusSchema = z.object({
  requestId: idSchema,
  mode: captureModeSchema,
  updatedAt: timestampSchema,
});

/** `frames/{studentId}/chunks/{chunkIndex}`: one rectangle of the frame, in pixels from the top left. */
export const chunkSchema = z.object({
  requestId: idSchema,
  mode: captureModeSchema,
  sequenceNumber: z.int().nonnegative(),
  frameWidth: z.int().positive(),
  frameHeight: z.int().positive(),
  x: z.int().nonnegative(),
  y: z.int().nonnegative(),
  width: z.int().positive(),
  height: z.int().positive(),
  jpegBase64: z.string(),
});
export type ChunkDocument = z.infer<typeof chunkSchema>;
