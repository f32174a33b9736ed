/** `operation` is a constant that names what failed, such as `notes.save`. */
export type ReportError = (operation: string, error: unknown) => void;

export interface ErrorReport {
  operation: string;
  errorName: string;
  errorCode: string | null;
  stackFrames: string[];
}

const ERROR_CODE_PATTERN = /^[\w/-]{1,64}$/;
const STACK_FRAME_PATTERN = /^\s+at /;

export function getErrorCode(error: unknown): string | null {
  const code = (error as { code?: unknown } | null | undefined)?.code;
  return typeof code === 'string' && ERROR_CODE_PATTERN.test(code) ? code : null;
}

function getStackFrames({ stack = '', message }: Error): string[] {
  return stack
    .split('\n')
    .slice(message.split('\n').length)
    .filter((line) => STACK_FRAME_PATTERN.test(line))
    .map((line) => line.trim());
}

/** A report omits `error.message`, which can quote note text, message text, file content or a download URL. */
export function createErrorReporter(writeReport: (report: ErrorReport) => void): ReportError {
  return (operation, error) =>
    writeReport({
      operation,
      errorName: error instanceof Error ? error.name : typeof error,
      errorCode: getErrorCode(error),
      stackFrames: error instanceof Error ? getStackFrames(error) : [],
    });
}
