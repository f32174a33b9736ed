import { z } from 'zod';
import { hubPortSchema, idSchema, timestampSchema } from './fields';

export const joinCodeDocumentSchema = z.object({ classId: idSchema, teacherId: z.string() });

export const classSchema = z.object({
  name: z.string(),
  teacherId: z.string(),
  hubHost: z.string(),
  hubPort: hubPortSchema,
});

export const nameReservationSchema = z.object({ studentId: idSchema });

export const membershipSchema = z.object({
  role: z.literal('student'),
  status: z.enum(['active', 'left', 'kicked', 'replaced']),
});
export type MembershipStatus = z.infer<typeof membershipSchema>['status'];

export const studentSchema = z.object({ name: z.string(), lastSeenAt: timestampSchema });

export const hubPresenceSchema = z.object({ lastSeenAt: timestampSchema });

export const messageSchema = z.object({
  studentId: idSchema,
  sender: z.enum(['student', 'teacher']),
  text: z.string(),
  sentAt: timestampSchema,
});
export type MessageDocument = z.infer<typeof messageSchema>;

export const linkSchema = z.object({ title: z.string(), url: z.string(), order: z.int() });
export type LinkDocument = z.infer<typeof linkSchema>;

export const transferSchema = z.object({
  fileName: z.string(),
  mimeType: z.string(),
  sizeBytes: z.int().nonnegative(),
  storagePath: z.string(),
});
export type TransferDocument = z.infer<typeof transferSchema>;
