import { z } from 'zod';

const dateTimeSchema = z.iso.datetime();

const classDetailsSchema = z.object({
  classId: z.string(),
  className: z.string(),
  hubHost: z.string(),
  hubPort: z.int(),
  joinCode: z.string(),
});
export type ClassDetails = z.infer<typeof classDetailsSchema>;

export const recentClassSchema = classDetailsSchema.extend({ joinedAt: dateTimeSchema });
export type RecentClass = z.infer<typeof recentClassSchema>;

const classSessionSchema = recentClassSchema.extend({
  studentId: z.string(),
  displayName: z.string(),
  joinSecret: z.string(),
});
export type ClassSession = z.infer<typeof classSessionSchema>;

export const savedSessionSchema = z.object({ session: classSessionSchema, lastSeenAt: dateTimeSchema });

/** Identifies a membership that may exist on the server. Stored from before the join until the leave is confirmed. */
export const joinCredentialSchema = z.object({
  classId: z.string(),
  displayName: z.string(),
  joinSecret: z.string(),
  status: z.enum(['joining', 'leaving']),
});
export type JoinCredential = z.infer<typeof joinCredentialSchema>;

export const noteSchema = z.object({
  id: z.string(),
  classId: z.string().nullable(),
  className: z.string().nullable(),
  title: z.string(),
  bodyHtml: z.string(),
  createdAt: dateTimeSchema,
  updatedAt: dateTimeSchema,
});
export type Note = z.infer<typeof noteSchema>;

export const receivedFileSchema = z.object({
  id: z.string(),
  classId: z.string(),
  className: z.string(),
  transferId: z.string(),
  storagePath: z.string(),
  fileName: z.string(),
  mimeType: z.string(),
  sizeBytes: z.int(),
  localPath: z.string().regex(/^[\w-]+(\.\w+)?$/),
  status: z.enum(['downloading', 'done', 'failed']),
  failureReason: z.enum(['download_failed', 'no_space', 'file_too_large']).nullable(),
  isOpened: z.boolean(),
  receivedAt: dateTimeSchema,
  /** The server time of the newest offer of this transfer. */
  offeredAt: dateTimeSchema,
});
export type ReceivedFile = z.infer<typeof receivedFileSchema>;

/** Keeps a deleted file from being downloaded again, unless the teacher makes a newer offer. */
export const deletedTransferSchema = receivedFileSchema.pick({
  classId: true,
  transferId: true,
  offeredAt: true,
});
export type DeletedTransfer = z.infer<typeof deletedTransferSchema>;

const chatMessageSchema = z.object({
  id: z.string(),
  sender: z.enum(['student', 'teacher']),
  text: z.string(),
  /** Server time when `status` is `sent`, otherwise device time. */
  sentAt: dateTimeSchema,
  status: z.enum(['sending', 'sent', 'failed']),
  canAutoRetry: z.boolean(),
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;

export const threadSchema = z.object({
  messages: z.array(chatMessageSchema),
  lastReadAt: dateTimeSchema.nullable(),
});
export type Thread = z.infer<typeof threadSchema>;

export const draftSchema = z.object({ text: z.string() });

const cloudLinkSchema = z.object({ id: z.string(), title: z.string(), url: z.string(), order: z.int() });
export type CloudLink = z.infer<typeof cloudLinkSchema>;

/** `links` is null until the first list arrives from the hub. */
export const linkListSchema = z.object({ links: z.array(cloudLinkSchema).nullable() });
export type LinkList = z.infer<typeof linkListSchema>;
