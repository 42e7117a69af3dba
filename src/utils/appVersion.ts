/** Equals the version in package.json, which is not imported because it would be bundled whole. */
export const APP_VERSION = '1.0.0'
