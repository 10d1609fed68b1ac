export const PRODUCT_NAME = 'Kappersagenda';

/** URL scheme that opens the phone app. */
export const APP_SCHEME = 'kappersagenda';

/** The app's iOS bundle identifier and Android package name, unless the setting APPLICATION_ID names another. */
export const DEFAULT_APPLICATION_ID = 'nl.kappersagenda.app';
