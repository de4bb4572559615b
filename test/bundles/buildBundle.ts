import { execFile } from 'node:child_process';
import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, '.cache/bundles');
const HERMES_COMPILER_PATH = path.join(
  PROJECT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin/hermesc' : 'linux64-bin/hermesc',
);

const executeFile = promisify(execFile);

export const PHONE_PLATFORMS = ['ios', 'android'] as const;

interface IndexedSourceMap {
  sections: { map: { sources: string[] } }[];
}

interface Bundle {
  bundlePath: string;
  /** The path of each bundled module, relative to the project. */
  modulePaths: string[];
}

/** Runs Metro with the options that Gradle and Xcode use for a release build. */
export async function buildBundle(
  platform: (typeof PHONE_PLATFORMS)[number],
  entryFile: string,
): Promise<Bundle> {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${entryFile}.${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await executeFile(
    'node_modules/.bin/react-native',
    [
      'bundle',
      `--platform=${platform}`,
      `--entry-file=${entryFile}`,
      '--dev=false',
      '--minify=false',
      '--max-workers=2',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
    ],
    // Metro keeps its cache in TMPDIR, where another user's files can make it unwritable.
    { cwd: PROJECT_DIRECTORY, env: { ...process.env, NODE_ENV: 'production', TMPDIR: OUTPUT_DIRECTORY } },
  );
  const { sections } = JSON.parse(await readFile(sourceMapPath, 'utf8')) as IndexedSourceMap;
  const sources = sections.flatMap(({ map }) => map.sources);
  return { bundlePath, modulePaths: sources.map((source) => path.relative(PROJECT_DIRECTORY, source)) };
}

/** Returns the Hermes bytecode of the bundle at `bundlePath`. */
export async function compileBundle(bundlePath: string, compilerFlags: string[]): Promise<Buffer> {
  const bytecodePath = `${bundlePath}.hbc`;
  await executeFile(HERMES_COMPILER_PATH, [
    ...compilerFlags,
    '-w',
    '-emit-binary',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  return readFile(bytecodePath);
}
