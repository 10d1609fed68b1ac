export const PRODUCT_NAME = 'Kappersagenda';

/** URL scheme that opens the phone app. */
export const APP_SCHEME = 'kappersagenda';
