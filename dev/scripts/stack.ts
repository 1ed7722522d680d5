import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';

import concurrently from 'concurrently';

import { SERVER_DIRECTORY, VIRTUALENV_BIN_DIRECTORY, type Environment } from './environment';
import { isPortListening, waitForPort } from './ports';
import type { ProcessDefinition } from './processes';

const KILL_TIMEOUT_MS = 5000;

interface StackOptions {
  environment: Environment;
  processes: ProcessDefinition[];
  /** Starts from an empty database. */
  isReset?: boolean;
  readyMessage: string;
}

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

async function checkPrerequisites(processes: ProcessDefinition[]): Promise<void> {
  if (!existsSync(path.join(VIRTUALENV_BIN_DIRECTORY, 'uvicorn'))) {
    exitWithMessage("The server's packages are missing. Run: poetry -C server install");
  }
  for (const { name, listener } of processes) {
    if (listener && (await isPortListening(listener.port))) {
      exitWithMessage(
        `Port ${listener.port} (${name}) is in use. Free it, or change ${listener.variable} in .env.`,
      );
    }
  }
}

/** Runs Python in the server's directory, and returns whether it succeeded. */
async function runPython(environment: Environment, args: string[]): Promise<boolean> {
  const env = { ...process.env, ...environment };
  const [exitCode] = await once(
    spawn('python', args, { cwd: SERVER_DIRECTORY, env, stdio: 'inherit' }),
    'exit',
  );
  return exitCode === 0;
}

/** Prepares and seeds the database, and runs `processes` until one exits or the user interrupts. */
export async function runStack({
  environment,
  processes,
  isReset,
  readyMessage,
}: StackOptions): Promise<void> {
  await checkPrerequisites(processes);
  const prepareArguments = ['-m', 'dev.prepare', ...(isReset ? ['--reset'] : [])];
  if (!(await runPython(environment, prepareArguments))) process.exit(1);

  const { commands, result } = concurrently(
    processes.map((definition) => ({ ...definition, env: { ...environment, ...definition.env } })),
    {
      killOthersOn: ['failure', 'success'],
      killTimeout: KILL_TIMEOUT_MS,
      padPrefix: true,
      prefixColors: ['auto'],
    },
  );
  result.catch(() => process.exit(1));

  await Promise.all(processes.map(({ listener }) => listener && waitForPort(listener.port)));
  if (await runPython(environment, ['manage.py', 'seed'])) console.log(readyMessage);
  else commands.forEach((command) => command.kill());
}
