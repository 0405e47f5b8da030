// Compiles as Metro does for a phone, and lets each launch load the app's modules afresh.
const { hash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const { dirname, join, relative, sep } = require('node:path');

const { readOrCompile } = require('./compiledFiles');

const ROOT = dirname(require.resolve('../../../../../package.json'));
const TOOLS = ['babel-preset-expo', 'babel-plugin-react-compiler', 'react-native-worklets', 'jest'];
const TOOLS_HASH = hash(
  'sha1',
  readFileSync(module.filename) + TOOLS.map((name) => require(`${name}/package.json`).version),
);

const LIBRARY = /node_modules\//;
const TEST_CODE = /(^|\/)testing\/|\.test\.tsx$/;
/** It needs no compiling, and keeps in its modules whether the app is in front and online. */
const QUERY_LIBRARY = /node_modules\/@tanstack\//;

const PLAIN_PRESETS = ['babel-preset-expo'];
/** A module runs when it is first used, as under `inlineRequires` in metro.config.js. */
const LAZY_PRESETS = [['babel-preset-expo', { lazyImports: () => true }]];

/** The same for both platforms and in any checkout, wherever the result is the same. */
function hashInput(source, path, platform) {
  return hash('sha1', [TOOLS_HASH, path, source.includes('EXPO_OS') && platform, source].join());
}

function createBabel(path, platform) {
  const isNodeModule = LIBRARY.test(path);
  const isTestCode = TEST_CODE.test(path);
  return require('babel-jest').createTransformer({
    configFile: false,
    presets: isTestCode ? PLAIN_PRESETS : LAZY_PRESETS,
    caller: {
      name: 'metro',
      bundler: 'jest',
      engine: 'hermes',
      platform,
      isNodeModule,
      supportsReactCompiler: !isTestCode,
    },
  });
}

/** On the first line, so that line numbers stay true. */
const wrapPerLaunch = (code) =>
  `module.exports = require('@/testing/appModules').defineAppModule(require, function (module, exports, require) {${code}\n});`;

const pathFromRoot = (file) => relative(ROOT, file).replaceAll(sep, '/');

exports.createTransformer = ({ platform }) => ({
  getCacheKey: (source, file) => hashInput(source, pathFromRoot(file), platform),
  process(source, file, options) {
    const path = pathFromRoot(file);
    if (QUERY_LIBRARY.test(path)) return { code: wrapPerLaunch(source) };
    const { code, map } = readOrCompile(
      join(options.config.cacheDirectory, 'compiled', hashInput(source, path, platform)),
      () => createBabel(path, platform).process(source, file, options),
    );
    return { code: LIBRARY.test(path) || TEST_CODE.test(path) ? code : wrapPerLaunch(code), map };
  },
});
