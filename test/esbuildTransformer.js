const { transformSync } = require('esbuild');

/** Jest transformer for the plain Node project, which needs no React Native Babel preset. */
module.exports = {
  process(sourceText, sourcePath) {
    return transformSync(sourceText, {
      loader: sourcePath.endsWith('.ts') ? 'ts' : 'js',
      format: 'cjs',
      target: 'node20',
      supported: { 'dynamic-import': false },
      sourcemap: true,
      sourcefile: sourcePath,
    });
  },
};
