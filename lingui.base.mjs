import { formatter } from '@lingui/format-po';

// Each workspace has its own catalogs, so the booking page does not ship the owner's text.
export default {
  sourceLocale: 'en',
  locales: ['en', 'nl'],
  catalogs: [{ path: '<rootDir>/src/locales/{locale}', include: ['<rootDir>/src'] }],
  catalogsMergePath: '<rootDir>/src/compiled-locales/{locale}',
  compileNamespace: 'ts',
  format: formatter({ origins: false }),
};
