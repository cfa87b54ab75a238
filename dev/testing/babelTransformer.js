// Jest caches per project, but Babel's output is the same for iOS and Android. This shares it.
const fs = require('node:fs');
const path = require('node:path');

const { createTransformer } = require('babel-jest').default;

const transformer = createTransformer();

function getCacheKey(source, filePath, options) {
  return transformer.getCacheKey(source, filePath, {
    ...options,
    configString: '',
  });
}

function transformSource(source, filePath, options) {
  const directory = path.join(options.config.cacheDirectory, 'babel-output');
  const cachePath = path.join(
    directory,
    getCacheKey(source, filePath, options),
  );
  if (fs.existsSync(cachePath)) {
    return JSON.parse(fs.readFileSync(cachePath, 'utf8'));
  }
  const output = transformer.process(source, filePath, options);
  // The rename keeps other workers from reading a partial file.
  const temporaryPath = `${cachePath}.${process.pid}`;
  fs.mkdirSync(directory, { recursive: true });
  fs.writeFileSync(temporaryPath, JSON.stringify(output));
  fs.renameSync(temporaryPath, cachePath);
  return output;
}

module.exports = { canInstrument: true, getCacheKey, process: transformSource };
