import { readdirSync } from "node:fs";

/** A mistake in a command's arguments. It is printed without a stack trace. */
export class UsageError extends Error {}

/** Returns `name` for each file in `directory` that is called `<name><suffix>`. */
export function listModuleNames(directory: string, suffix: string): string[] {
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(suffix))
    .map((fileName) => fileName.slice(0, -suffix.length));
}

export function runCommand(main: (args: string[]) => Promise<void>): void {
  main(process.argv.slice(2)).catch((error: unknown) => {
    console.error(error instanceof UsageError ? error.message : error);
    process.exitCode = error instanceof UsageError ? 2 : 1;
  });
}
