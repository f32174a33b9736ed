import { createDatabase } from '@/database/database';
import { startCaptureService, type CaptureService } from './capture/captureService';
import { startCommandService } from './commands/commandService';
import { startLinkService, type LinkService } from './links/linkService';
import { startMessageService, type MessageService } from './messages/messageService';
import { createNoteService, type NoteService } from './notes/noteService';
import { startRelayService, type RelayService } from './relay/relayService';
import type { ServiceContext, ServiceDependencies } from './serviceContext';
import { createJoinCredentials } from './session/joinCredentials';
import { createJoinService, type JoinService } from './session/joinService';
import { loadRecentClasses, type RecentClasses } from './session/recentClasses';
import { startSessionService, type SessionService } from './session/sessionService';
import { createSessionStore } from './session/sessionStore';
import { createFileLibrary, type FileLibrary } from './transfers/fileLibrary';
import { startTransferService, type TransferService } from './transfers/transferService';

export interface Services {
  session: SessionService;
  join: JoinService;
  recentClasses: RecentClasses;
  capture: CaptureService;
  relay: RelayService;
  messages: MessageService;
  links: LinkService;
  notes: NoteService;
  files: FileLibrary;
  transfers: TransferService;
  dispose(): void;
}

/** Resolves when the stored session is read. The network and the schoolbag load in the background. */
export async function startServices(dependencies: ServiceDependencies): Promise<Services> {
  const context: ServiceContext = {
    ...dependencies,
    database: createDatabase(dependencies.device.storage),
    sessionStore: createSessionStore(),
  };
  const recentClasses = await loadRecentClasses(context);
  const credentials = createJoinCredentials(context);
  const session = await startSessionService(context, credentials, recentClasses);
  const join = createJoinService(context, session, credentials, recentClasses);
  const commands = startCommandService(context, () => session.handleRemoval('kicked'));
  const capture = startCaptureService(context, commands);
  const relay = startRelayService(context, { commands, capture, resetConnection: session.resetConnection });
  const notes = createNoteService(context);
  const files = createFileLibrary(context);
  const transfers = startTransferService(context, commands, files);
  const messages = await startMessageService(context);
  const links = await startLinkService(context);
  void notes.loadNotes();
  void files.loadFiles();

  function disposeServices(): void {
    for (const service of [
      links,
      messages,
      transfers,
      notes,
      relay,
      capture,
      commands,
      session,
      credentials,
    ]) {
      service.dispose();
    }
  }

  return {
    session,
    join,
    recentClasses,
    capture,
    relay,
    messages,
    links,
    notes,
    files,
    transfers,
    dispose: disposeServices,
  };
}
