/** Replaces each text with its `<key>_<platform>` sibling, where `catalogue` has one. */
export function applyPlatformWording(catalogue, platform) {
  return Object.fromEntries(
    Object.entries(catalogue).map(([key, value]) => [
      key,
      typeof value === 'string'
        ? (catalogue[`${key}_${platform}`] ?? value)
        : applyPlatformWording(value, platform),
    ]),
  );
}
