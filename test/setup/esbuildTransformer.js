const { transformSync } = require('esbuild');

/** Much faster than Babel. It does not hoist `jest.mock`, so Node tests pass dependencies in. */
module.exports = {
  process(source, filePath) {
    return transformSync(source, {
      loader: filePath.endsWith('.tsx') ? 'tsx' : 'ts',
      format: 'cjs',
      target: 'node20',
      jsx: 'automatic',
      supported: { 'dynamic-import': false },
      sourcefile: filePath,
      sourcemap: 'both',
    });
  },
};
