// Each check returns a list of problems, which is empty when the check passes.
import path from 'node:path';

export const MAX_BUNDLE_BYTES = 4_000_000;

const FORBIDDEN_DIRECTORIES = ['dev', 'backoffice', '__tests__'];

/** `sources` are the paths in the bundle's source map. */
export const checkSources = (sources, projectRoot) =>
  sources
    .map(source =>
      path.relative(projectRoot, path.resolve(projectRoot, source)),
    )
    .filter(source => FORBIDDEN_DIRECTORIES.includes(source.split(path.sep)[0]))
    .map(source => `the bundle contains ${source}`);

export const checkSize = byteCount =>
  byteCount > MAX_BUNDLE_BYTES
    ? [`the bundle is ${byteCount} bytes; the limit is ${MAX_BUNDLE_BYTES}`]
    : [];

/**
 * A native package that the bundle uses must be linked on `platform`.
 * `cliConfig` is the output of `react-native config`.
 */
export const checkAutolinking = ({
  cliConfig,
  nativePackageNames,
  platform,
  sources,
}) =>
  nativePackageNames
    .filter(name =>
      sources.some(source =>
        source.includes(path.join('node_modules', name, path.sep)),
      ),
    )
    .filter(name => !cliConfig.dependencies[name]?.platforms[platform])
    .map(name => `${name} is in the bundle but not autolinked`);
