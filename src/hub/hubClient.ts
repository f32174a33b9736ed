import {
  refusalReasonSchema,
  type CallableInput,
  type CallableOutput,
  type RefusalReason,
} from '@protocol/callables';
import type { Ack, AckStatus, CaptureMode, HubCommand } from '@protocol/commands';
import {
  membershipSchema,
  type LinkDocument,
  type MembershipStatus,
  type MessageDocument,
  type TransferDocument,
} from '@protocol/documents';
import type { ChunkDocument } from '@protocol/frames';
import { z } from 'zod';
import type { Unsubscribe } from '@/utils/subscriptions';

export type WithId<Document> = Document & { id: string };

export interface PresenceChannel {
  /** Writes a heartbeat, reads it back and resolves with its server time. Stays pending while either stream stalls. */
  sendHeartbeat(): Promise<number>;
  /** Calls `onUnreachable` when the SDK has failed to reach the server. A stalled link calls neither function. */
  listenToHub(onHubSeen: (serverTime: number) => void, onUnreachable: () => void): Unsubscribe;
  listenToMembership(onStatus: (status: MembershipStatus) => void): Unsubscribe;
}

export interface CommandChannel {
  /** Delivers every unexpired command, oldest first. */
  listenToCommands(onCommands: (commands: HubCommand[]) => void): Unsubscribe;
  listenToAcks(onAcks: (acks: Ack[]) => void): Unsubscribe;
  writeAck(commandId: string, status: AckStatus): Promise<void>;
}

export interface FrameChannel {
  /** Writes `chunks` and deletes `obsoleteChunkIds` in one batch. The id of a chunk is its index in the grid. */
  writeChunks(chunks: WithId<ChunkDocument>[], obsoleteChunkIds?: string[]): Promise<void>;
  writeFrameStatus(status: { requestId: string; mode: CaptureMode }): Promise<void>;
  deleteFrame(): Promise<void>;
  listenToChunks(presenterId: string, onChunks: (chunks: WithId<ChunkDocument>[]) => void): Unsubscribe;
  listenToFrameStatus(
    presenterId: string,
    onStatus: (status: { requestId: string; updatedAt: number }) => void,
  ): Unsubscribe;
}

export interface MessageChannel {
  /** Resolves when the server holds the message, also when an earlier attempt stored it. */
  sendMessage(messageId: string, text: string): Promise<void>;
  /** Delivers the newest `messageCount` messages that the server has confirmed. */
  listenToMessages(
    messageCount: number,
    onMessages: (messages: WithId<MessageDocument>[]) => void,
  ): Unsubscribe;
}

export interface MaterialChannel {
  listenToLinks(onLinks: (links: WithId<LinkDocument>[]) => void): Unsubscribe;
  fetchTransfer(transferId: string): Promise<TransferDocument>;
}

/** One Firestore instance. After close(), queued writes are dropped and their promises never settle. */
export interface HubConnection
  extends PresenceChannel, CommandChannel, FrameChannel, MessageChannel, MaterialChannel {
  close(): void;
}

export interface ConnectionOptions {
  classId: string;
  studentId: string;
  /** The latest known server time. A tablet's own clock can be wrong. */
  getServerTime(): number;
  /** Called when the rules deny a listener, a heartbeat or a frame write. */
  onPermissionDenied(): void;
  /** Called when a listener ends with another error. The SDK does not restart it. */
  onListenerFailed(): void;
}

export interface HubClient {
  findClass(request: CallableInput<'findClass'>): Promise<CallableOutput<'findClass'>>;
  joinClass(request: CallableInput<'joinClass'>): Promise<CallableOutput<'joinClass'>>;
  leaveClass(request: CallableInput<'leaveClass'>): Promise<void>;
  signIn(token: string): Promise<void>;
  signOut(): Promise<void>;
  getSignedInStudentId(): Promise<string | null>;
  /** The URL grants access to anyone who has it. Never store or log it. */
  getDownloadUrl(storagePath: string): Promise<string>;
  openConnection(options: ConnectionOptions): HubConnection;
}

const refusalSchema = z.object({
  details: z.object({ reason: refusalReasonSchema, status: membershipSchema.shape.status.optional() }),
});

/** The status that accompanies `membership_ended`. */
export function getEndedMembershipStatus(error: unknown): MembershipStatus | undefined {
  return refusalSchema.safeParse(error).data?.details.status;
}

/** Returns null for a connection or server failure. */
export function getRefusalReason(error: unknown): RefusalReason | null {
  return refusalSchema.safeParse(error).data?.details.reason ?? null;
}
