import { StartupError } from '../StartupError';

/** Runs the main function of a command. A failure is printed and ends the process with exit code 1. */
export function runCommand(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  });
}
