import { PROFILE_KINDS } from '@/constants/profiles';
import { describeCode } from '@/lib/code';
import { listFields } from '@/lib/fields';
import { mapProfileKinds, pruneProfile } from '@/lib/profile';

function serializeContent({ fetchedAt, ...content }) {
  return JSON.stringify(content);
}

/**
 * Works out what replacing `snapshot` with `nextSnapshot` does to `profiles`. Returns the next
 * profiles, the distinct selected fields that are gone, and the kinds that no longer fit a code.
 */
export function planRefresh({ snapshot, profiles }, nextSnapshot) {
  const codes = mapProfileKinds((kind) => describeCode(snapshot, profiles[kind]));
  const nextProfiles = mapProfileKinds((kind) => pruneProfile(profiles[kind], nextSnapshot));

  const selectedIds = new Set(
    PROFILE_KINDS.flatMap((kind) => codes[kind].fields.map((field) => field.id)),
  );
  const nextIds = new Set(listFields(nextSnapshot).map((field) => field.id));

  return {
    profiles: nextProfiles,
    hasChanges: serializeContent(snapshot) !== serializeContent(nextSnapshot),
    removedFields: listFields(snapshot).filter(({ id }) => selectedIds.has(id) && !nextIds.has(id)),
    oversizedKinds: PROFILE_KINDS.filter(
      (kind) =>
        codes[kind].valid && describeCode(nextSnapshot, nextProfiles[kind]).status === 'tooLarge',
    ),
  };
}
