/** Runs a command, and ends with its error's message alone and a failing exit code. */
export function run(command: () => Promise<void>): void {
  command().catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
  });
}
