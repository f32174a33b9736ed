/** Runs a command-line entry point, and prints a failure as one message without a stack trace. */
export function runScript(main: () => Promise<number>): void {
  main().then(
    // process.exit() also ends the polling and listeners of an interrupted start-up.
    (exitCode) => process.exit(exitCode),
    (error: Error) => {
      console.error(`Error: ${error.message}`);
      process.exit(1);
    },
  );
}
