const TEST_FILE = '\\.test\\.tsx?$';
const DEVICE_LIBRARIES =
  'node_modules/(expo-(sensors|location|file-system|sharing|keep-awake|localization|crypto)' +
  '|@op-engineering|react-native-(audio-api|haptic-feedback|tcp-socket|vision-camera))|^modules/';

function forbid(name, fromPath, to, fromPathNot = []) {
  return {
    name,
    severity: 'error',
    from: { path: fromPath, pathNot: [TEST_FILE, ...fromPathNot] },
    to,
  };
}

module.exports = {
  forbidden: [
    forbid('no-cycles', '', { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    forbid('app-without-development-code', '^(src/|index\\.ts|modules/|remote-page/)', {
      path: '^(dev|test|bench|e2e|scripts)/',
    }),
    forbid('app-without-node', '^src/', { dependencyTypes: ['core'], pathNot: '^buffer$' }),
    forbid('core-is-plain-typescript', '^src/core/', {
      path: '^src/(?!core/)|^modules/|node_modules/(react|expo|@expo|@shopify|@react-native)',
    }),
    forbid('experiments-are-data', '^src/experiments/', { path: '^src/(?!core/|experiments/)' }),
    forbid('storage-without-screens', '^src/storage/', { path: '^src/(app|features|ui|phone)/' }),
    forbid('ui-without-features', '^src/ui/', { path: '^src/(?!ui/)' }),
    forbid('adapters-without-features', '^src/(phone|services)/', { path: '^src/(app|features)/' }),
    forbid('adapters-only-from-entry-point', '^(src|dev)/', { path: '^src/phone/' }, [
      '^src/phone/',
    ]),
    forbid('device-libraries-only-in-adapters', '^(src|dev)/', { path: DEVICE_LIBRARIES }, [
      '^src/phone/',
    ]),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
