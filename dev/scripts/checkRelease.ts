// `npm run check:release`: builds the phone bundles and the server's wheel, fails if either holds
// development code, and prints the bundle sizes.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|e2e|src\/testing)\/|\.test\.tsx?$/;
const DEVELOPMENT_TEXT_PATTERN = /test.login|outbox|sample.ward|development-only|\/dev\//i;

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'councilbook-release-'));

function runCommand(command: string, ...commandArguments: string[]): void {
  const env = {
    API_URL: 'https://api.example.org',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    ...process.env,
  };
  execFileSync(command, commandArguments, { env, stdio: ['ignore', 'ignore', 'inherit'] });
}

function listFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .map((name) => path.join(directory, name))
    .filter((filePath) => statSync(filePath).isFile());
}

function findDevelopmentSourcesInBundles(): string[] {
  const directory = path.join(outputDirectory, 'app');
  runCommand(
    'npx',
    'expo',
    'export',
    '--platform=ios',
    '--platform=android',
    '--source-maps=external',
    `--output-dir=${directory}`,
  );
  const bundlePaths = listFiles(directory).filter((filePath) => filePath.endsWith('.hbc'));
  if (bundlePaths.length !== 2) throw new Error(`Expected 2 Hermes bundles, found ${bundlePaths.length}`);
  return bundlePaths.flatMap((bundlePath) => {
    const platform = path.basename(path.dirname(bundlePath));
    console.log(`${platform}_bundle_size ${(statSync(bundlePath).size / 1e6).toFixed(2)} MB`);
    const sources: string[] = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources;
    return sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  });
}

function findDevelopmentTextInWheel(): string[] {
  const directory = path.join(outputDirectory, 'server');
  runCommand('poetry', '-P', 'server', 'build', '--format=wheel', `--output=${directory}`);
  const contentDirectory = path.join(outputDirectory, 'wheel');
  runCommand(
    'server/.venv/bin/python',
    '-m',
    'zipfile',
    '--extract',
    ...listFiles(directory),
    contentDirectory,
  );
  return listFiles(contentDirectory).filter((filePath) =>
    DEVELOPMENT_TEXT_PATTERN.test(readFileSync(filePath, 'utf8')),
  );
}

try {
  const offendingFiles = [...findDevelopmentSourcesInBundles(), ...findDevelopmentTextInWheel()];
  if (offendingFiles.length > 0)
    throw new Error(`The release holds development code:\n${offendingFiles.join('\n')}`);
} finally {
  rmSync(outputDirectory, { recursive: true });
}
