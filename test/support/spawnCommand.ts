import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { waitUntil } from './waitUntil';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const MAX_OUTPUT_LENGTH = 1_000_000;
/** Nothing can listen on port 0, so a command reaches only the services that `environment` names. */
const UNREACHABLE_URL = 'http://127.0.0.1:0';

/** Runs a production command in a child process, with `environment` as its only settings. */
export function spawnCommand(
  commandName: 'server' | 'worker' | 'ingest',
  environment: Record<string, string>,
  commandArguments: string[] = [],
) {
  const child = spawn(
    process.execPath,
    ['--require', 'tsx/cjs', `server/src/commands/${commandName}.ts`, ...commandArguments],
    {
      cwd: PROJECT_DIRECTORY,
      env: {
        ...Object.fromEntries(
          Object.entries(process.env).filter(([name]) => /^(PG.*|PATH|HOME|USER|TMPDIR)$/.test(name)),
        ),
        HOST: '127.0.0.1',
        PORT: '0',
        HAMQTH_URL: UNREACHABLE_URL,
        FCC_URL: UNREACHABLE_URL,
        LOTW_URL: UNREACHABLE_URL,
        COUNTRY_FILE_URL: UNREACHABLE_URL,
        ...environment,
      },
    },
  );
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk: Buffer) => {
      if (output.length < MAX_OUTPUT_LENGTH) output += chunk.toString();
    });
  }
  let hasExited = false;
  const exitCode = once(child, 'close').then(([code]) => {
    hasExited = true;
    return code as number | null;
  });

  return {
    exitCode,
    getOutput: () => output,
    waitForOutput: (pattern: RegExp) =>
      waitUntil(() => {
        const match = pattern.exec(output);
        if (!match && hasExited)
          throw new Error(`${commandName} exited before printing ${pattern}:\n${output}`);
        return match;
      }),
    /** Sends `signal` and returns the exit code. */
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}

/** Runs `npm run server`'s command and waits until it listens. */
export async function spawnServer(environment: Record<string, string>) {
  const server = spawnCommand('server', environment);
  const [, url] = await server.waitForOutput(/"url":"([^"]+)","msg":"server started"/);
  return { ...server, url: url! };
}
