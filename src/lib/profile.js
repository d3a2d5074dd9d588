import { PROFILE_KINDS } from '@/constants/profiles';
import { listSelectedFields } from '@/lib/fields';

/** Returns an object that maps each profile kind to `createValue(kind)`. */
export function mapProfileKinds(createValue) {
  return Object.fromEntries(PROFILE_KINDS.map((kind) => [kind, createValue(kind)]));
}

export function clearItemKeys(profile) {
  return { ...profile, phoneKeys: [], emailKeys: [], addressKeys: [], urlKeys: [] };
}

/** Creates a Profile with nothing selected. */
export function createProfile(kind, updatedAt) {
  return clearItemKeys({
    kind,
    includeName: false,
    includeCompany: false,
    includeDepartment: false,
    includeJobTitle: false,
    updatedAt,
  });
}

export function toggleField(profile, { flagName, keysName, item }) {
  if (!item) {
    return { ...profile, [flagName]: !profile[flagName] };
  }
  const keys = profile[keysName];
  const nextKeys = keys.includes(item.key)
    ? keys.filter((key) => key !== item.key)
    : [...keys, item.key];
  return { ...profile, [keysName]: nextKeys };
}

/**
 * Deselects what `snapshot` lacks. Flags are cleared as well as keys, so a company that is added
 * to the contact later starts unselected like any new item.
 */
export function pruneProfile(profile, snapshot) {
  const prunedProfile = createProfile(profile.kind, profile.updatedAt);
  for (const { flagName, keysName, item } of listSelectedFields(snapshot, profile)) {
    if (item) {
      prunedProfile[keysName].push(item.key);
    } else {
      prunedProfile[flagName] = true;
    }
  }
  return prunedProfile;
}
