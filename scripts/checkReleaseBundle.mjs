// Builds the Android release bundle, compiles it with hermesc, and checks its
// contents and its size.
import {execFileSync} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync, statSync} from 'node:fs';
import {createRequire} from 'node:module';
import {tmpdir} from 'node:os';
import path from 'node:path';

const MAX_BYTECODE_BYTE_COUNT = 2_600_000;
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const require = createRequire(import.meta.url);
const getPackagePath = (name, ...segments) =>
  path.join(path.dirname(require.resolve(`${name}/package.json`)), ...segments);

function buildBundle(bundlePath) {
  execFileSync(process.execPath, [
    getPackagePath('react-native', 'cli.js'),
    'bundle',
    '--platform=android',
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--assets-dest=${path.dirname(bundlePath)}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
}

function checkSources(bundlePath) {
  const developmentSources = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  )
    .sources.map(source => path.relative(process.cwd(), source))
    .filter(source => /^(dev|test|bench)[\\/]|react-native-web/.test(source));
  if (developmentSources.length > 0) {
    throw new Error(
      `The release bundle contains ${developmentSources.join(', ')}`,
    );
  }
  console.log('Release bundle: nothing from dev/');
}

function checkBytecode(bundlePath) {
  if (process.platform === 'linux' && process.arch !== 'x64') {
    console.log(
      `Release Hermes bytecode: skipped, no hermesc for Linux ${process.arch}`,
    );
    return;
  }
  const bytecodePath = `${bundlePath}.hbc`;
  // The flags of React Native's Gradle plugin.
  execFileSync(
    getPackagePath(
      'hermes-compiler',
      'hermesc',
      HERMESC_PATHS[process.platform],
    ),
    [
      '-w',
      '-emit-binary',
      '-O',
      '-output-source-map',
      '-out',
      bytecodePath,
      bundlePath,
    ],
  );
  const byteCount = statSync(bytecodePath).size;
  if (byteCount > MAX_BYTECODE_BYTE_COUNT) {
    throw new Error(
      `The bytecode must be at most ${MAX_BYTECODE_BYTE_COUNT} bytes, received ${byteCount}`,
    );
  }
  console.log(`Release Hermes bytecode: ${byteCount} bytes`);
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'hashmark-bundle-'));
try {
  const bundlePath = path.join(outputDirectory, 'index.android.bundle');
  buildBundle(bundlePath);
  checkSources(bundlePath);
  checkBytecode(bundlePath);
} finally {
  rmSync(outputDirectory, {recursive: true});
}
