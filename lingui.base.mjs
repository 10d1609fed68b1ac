import { formatter } from '@lingui/format-po';

// Catalogs are compiled per workspace, so an app bundles only the messages of the workspaces that it uses.
export default {
  sourceLocale: 'en',
  locales: ['en', 'nl'],
  catalogs: [{ path: '<rootDir>/src/locales/{locale}', include: ['<rootDir>/src'] }],
  catalogsMergePath: '<rootDir>/src/compiled-locales/{locale}',
  compileNamespace: 'ts',
  format: formatter({ origins: false }),
};
