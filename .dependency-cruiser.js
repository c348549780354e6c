const TEST_FILE = '\\.test\\.tsx?$';
const NATIVE_ONLY_PACKAGE =
  'node_modules/(@expo/ui|@react-native-community/|react-native-(webview|zeroconf|tcp-socket|image-crop-picker)|expo-(?!router|font|status-bar|image/))';

export default {
  forbidden: [
    {
      name: 'no-circular',
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    },
    {
      name: 'packages-import-only-packages',
      from: { path: '^packages/', pathNot: TEST_FILE },
      to: { path: '^(apps|dev|test|bench)/' },
    },
    {
      name: 'apps-import-no-tooling',
      from: { path: '^apps/', pathNot: TEST_FILE },
      to: { path: '^(dev|test|bench)/' },
    },
    {
      name: 'server-imports-no-app',
      from: { path: '^apps/server/', pathNot: TEST_FILE },
      to: { path: '^apps/mobile/' },
    },
    {
      name: 'app-imports-only-server-types',
      from: { path: '^apps/mobile/', pathNot: TEST_FILE },
      to: { path: '^apps/server/', dependencyTypesNot: ['type-only'] },
    },
    {
      name: 'only-adapters-import-native-modules',
      from: { path: '^apps/mobile/src/', pathNot: '/adapters/' },
      to: { path: NATIVE_ONLY_PACKAGE },
    },
    {
      name: 'phone-code-imports-no-node-module',
      from: { path: '^(apps/mobile|packages/[^/]+)/src/', pathNot: TEST_FILE },
      to: { dependencyTypes: ['core'] },
    },
    {
      name: 'packages-import-no-react',
      from: { path: '^packages/' },
      to: { path: 'node_modules/react(-native)?/' },
    },
  ].map((rule) => ({ severity: 'error', ...rule })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(apps|dev)/[^/]+/(dist|\\.expo)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
