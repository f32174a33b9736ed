import type { HubCommand } from '@protocol/commands';

type CommandOfType<Type extends HubCommand['type']> = Extract<HubCommand, { type: Type }>;

export type CaptureCommand = CommandOfType<'capture_start'>;
export type RelayCommand = CommandOfType<'relay_start'>;
export type FileOffer = CommandOfType<'file_offer'>;

/** What the hub is asking of this student now. */
export interface HubRequests {
  captureCommand: CaptureCommand | null;
  relayCommand: RelayCommand | null;
  fileOffers: FileOffer[];
}

function filterByType<Type extends HubCommand['type']>(
  commands: HubCommand[],
  type: Type,
): CommandOfType<Type>[] {
  return commands.filter((command): command is CommandOfType<Type> => command.type === type);
}

function findLatestOpenCommand<Start extends CaptureCommand | RelayCommand>(
  starts: Start[],
  stops: CommandOfType<'capture_stop' | 'relay_stop'>[],
): Start | null {
  const stoppedRequestIds = new Set(stops.map(({ payload }) => payload.requestId));
  return starts.findLast(({ payload }) => !stoppedRequestIds.has(payload.requestId)) ?? null;
}

/** Reduces the command history, oldest first, to the present. Nothing is replayed for a late joiner. */
export function reduceCommands(commands: HubCommand[]): HubRequests {
  return {
    captureCommand: findLatestOpenCommand(
      filterByType(commands, 'capture_start'),
      filterByType(commands, 'capture_stop'),
    ),
    relayCommand: findLatestOpenCommand(
      filterByType(commands, 'relay_start'),
      filterByType(commands, 'relay_stop'),
    ),
    fileOffers: filterByType(commands, 'file_offer'),
  };
}

/** The commands to acknowledge as `received`: the latest of each type, because it supersedes the earlier ones. */
export function getCommandsNeedingReceipt(commands: HubCommand[]): HubCommand[] {
  const types = ['capture_stop', 'relay_start', 'relay_stop', 'links_update'] as const;
  return types.flatMap((type) => filterByType(commands, type).slice(-1));
}
