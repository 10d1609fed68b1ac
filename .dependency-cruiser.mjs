export default {
  forbidden: [
    {
      name: 'production-imports-no-tooling',
      from: { path: ['^(apps|packages)/[^/]+/src/', '^apps/mobile/index\\.tsx$'] },
      to: { path: '^(apps|packages)/[^/]+/(dev|test|bench)/' },
    },
    {
      name: 'apps-import-no-source-of-other-apps',
      from: { path: '^apps/([^/]+)/' },
      to: { path: '^apps/[^/]+/src/', pathNot: '^apps/$1/' },
    },
    { name: 'packages-import-no-apps', from: { path: '^packages/' }, to: { path: '^apps/' } },
    {
      name: 'domain-is-pure',
      from: { path: '^packages/domain/src/' },
      to: { pathNot: ['^packages/domain/src/', 'node_modules/libphonenumber-js/'] },
    },
    {
      name: 'only-entry-points-import-adapters',
      from: { path: '^apps/[^/]+/src/', pathNot: ['/src/adapters/', '^apps/server/src/main\\.ts$'] },
      to: { path: '^apps/[^/]+/src/adapters/' },
    },
    { name: 'no-file-cycles', from: {}, to: { circular: true } },
    {
      name: 'no-feature-cycles',
      scope: 'folder',
      from: { path: '/src/features/[^/]+$' },
      to: { path: '/src/features/[^/]+$', circular: true },
    },
    {
      name: 'lower-features-import-no-appointments',
      from: { path: '^apps/server/src/features/(availability|clients|loyalty|payments|notifications)/' },
      to: { path: '^apps/server/src/features/appointments/' },
    },
    { name: 'no-barrel-files', from: {}, to: { path: '^(apps|packages)/[^/]+/src/.*index\\.tsx?$' } },
  ].map((rule) => ({ severity: 'error', ...rule })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(apps|packages)/.*/(dist|\\.expo|compiled-locales|node_modules)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
