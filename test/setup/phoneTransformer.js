const { createTransformer } = require('babel-jest');
const { transform } = require('jest-expo/ios/jest-preset');
const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const path = require('node:path');

const [, babelOptions] = transform['\\.[jt]sx?$'];

const toolchainHash = createHash('sha1')
  .update(readFileSync(require.resolve('../../babel.config.js')))
  .update(readFileSync(require.resolve('../../package-lock.json')))
  .digest('hex');

/**
 * The preset's Babel transform, with a cache key that ignores the Jest project. React Native takes
 * about 40 s to compile, and the default key would repeat that for each project.
 */
module.exports = {
  ...createTransformer(babelOptions),
  getCacheKey(source, filePath, { config, instrument }) {
    const relativePath = path.relative(config.rootDir, filePath);
    return createHash('sha1')
      .update([toolchainHash, relativePath, instrument, source].join('\0'))
      .digest('hex');
  },
};
