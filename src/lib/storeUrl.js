/** Returns the store page of this build, or null while the App Store id is not configured. */
export function getStoreUrl(platform, appConfig) {
  if (platform === 'android') {
    return `https://play.google.com/store/apps/details?id=${appConfig.android.package}`;
  }
  const appStoreId = appConfig.extra?.appStoreId;
  return appStoreId ? `https://apps.apple.com/app/id${appStoreId}` : null;
}
