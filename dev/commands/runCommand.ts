/** Runs a command's main function and exits with its result, printing a failure as one line. */
export function runCommand(main: (signal: AbortSignal) => Promise<void>): void {
  const interruption = new AbortController();
  for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signalName, () => interruption.abort());
  }
  main(interruption.signal).then(
    () => process.exit(0),
    (error: unknown) => {
      if (!interruption.signal.aborted)
        console.error(error instanceof Error ? error.message : error);
      process.exit(1);
    },
  );
}
