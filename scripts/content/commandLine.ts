type Command = (parameters: string[]) => unknown;

/** Prints `<id>: <message>` entries, with the ids that share a message on one line. */
export function printGrouped(prefix: string, entries: string[]): void {
  const idsByMessage = new Map<string, string[]>();
  for (const entry of entries) {
    const [id, ...messageParts] = entry.split(': ');
    const message = messageParts.join(': ');
    idsByMessage.set(message, [...(idsByMessage.get(message) ?? []), id]);
  }
  for (const [message, ids] of idsByMessage) {
    console.log(`${prefix} ${ids.join(' ')}: ${message}`);
  }
}

/** Prints `errors`, and makes the process exit with status 1 if there are any. */
export function reportErrors(errors: string[]): void {
  printGrouped('ERROR', errors);
  if (errors.length > 0) {
    process.exitCode = 1;
  }
}

/** Runs `command` with the process's arguments. A thrown error is printed without its stack. */
export async function runCommand(command: Command): Promise<void> {
  try {
    await command(process.argv.slice(2));
  } catch (error) {
    console.error(`ERROR ${(error as Error).message}`);
    process.exitCode = 1;
  }
}

/** Runs the command that the first argument names. */
export function runSubcommand(
  commands: Record<string, Command>,
): Promise<void> {
  return runCommand(([name, ...parameters]) => {
    if (!Object.hasOwn(commands, name)) {
      throw new Error(
        `Unknown command "${name}", expected one of: ${Object.keys(commands).join(', ')}`,
      );
    }
    return commands[name](parameters);
  });
}
