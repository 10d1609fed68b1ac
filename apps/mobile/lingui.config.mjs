import baseConfig from '../../lingui.base.mjs';

export default {
  ...baseConfig,
  catalogs: [
    { path: '<rootDir>/src/features/{name}/locales/{locale}', include: ['<rootDir>/src/features/{name}'] },
    { path: '<rootDir>/src/offline/locales/{locale}', include: ['<rootDir>/src/offline'] },
    {
      path: '<rootDir>/src/locales/{locale}',
      include: ['<rootDir>/src'],
      exclude: ['**/src/features/**', '**/src/offline/**'],
    },
  ],
};
