// Checks what a native build needs from the JavaScript side, without the platforms' SDKs.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const OUTPUT_DIRECTORY = path.join('artifacts', 'native');
const MAX_BYTECODE_MEGABYTES = 8;
const HERMES_BINARIES = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function getPackageDirectory(name) {
  return path.dirname(require.resolve(`${name}/package.json`));
}

function runReactNative(...args) {
  execFileSync(
    process.execPath,
    [path.join(getPackageDirectory('react-native'), 'cli.js'), ...args],
    {
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}

function checkPlatform(platform) {
  const directory = path.join(OUTPUT_DIRECTORY, platform);
  const bundlePath = path.join(directory, 'index.bundle');
  const bytecodePath = path.join(directory, 'index.hbc');
  const compilerPath = path.join(
    getPackageDirectory('hermes-compiler'),
    'hermesc',
    HERMES_BINARIES[process.platform],
  );
  fs.mkdirSync(directory, { recursive: true });

  runReactNative(
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--assets-dest=${directory}`,
  );
  execFileSync(compilerPath, [
    '-O',
    '-w',
    // As in both release builds, debug information goes into a source map.
    '-output-source-map',
    '-emit-binary',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  runReactNative(
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${directory}`,
  );

  const megabytes = fs.statSync(bytecodePath).size / 1e6;
  if (megabytes > MAX_BYTECODE_MEGABYTES) {
    throw new Error(
      `${platform}: Hermes bytecode of ${megabytes} MB exceeds ${MAX_BYTECODE_MEGABYTES} MB`,
    );
  }
  console.log(
    `${platform}: release bundle, codegen and Hermes bytecode (${megabytes.toFixed(2)} MB) built`,
  );
}

fs.rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
['android', 'ios'].forEach(checkPlatform);
