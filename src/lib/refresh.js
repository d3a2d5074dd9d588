import { PROFILE_KINDS } from '@/constants/profiles';
import { describeCode } from '@/lib/code';
import { listFields } from '@/lib/fields';
import { mapProfileKinds, pruneProfile } from '@/lib/profile';

function serializeContent({ fetchedAt, ...content }) {
  return JSON.stringify(content);
}

function subtractFields(fields, otherFields) {
  const otherIds = new Set(otherFields.map(({ id }) => id));
  return fields.filter(({ id }) => !otherIds.has(id));
}

/**
 * Works out what replacing `snapshot` with `nextSnapshot` does to `profiles`. `removedFields`
 * holds only fields that a profile selected, and `oversizedKinds` the codes that no longer fit.
 */
export function planRefresh({ snapshot, profiles }, nextSnapshot) {
  const codes = mapProfileKinds((kind) => describeCode(snapshot, profiles[kind]));
  const nextProfiles = mapProfileKinds((kind) => pruneProfile(profiles[kind], nextSnapshot));

  const selectedIds = new Set(
    PROFILE_KINDS.flatMap((kind) => codes[kind].fields.map((field) => field.id)),
  );
  const fields = listFields(snapshot);
  const nextFields = listFields(nextSnapshot);

  return {
    profiles: nextProfiles,
    hasChanges: serializeContent(snapshot) !== serializeContent(nextSnapshot),
    removedFields: subtractFields(fields, nextFields).filter(({ id }) => selectedIds.has(id)),
    addedFields: subtractFields(nextFields, fields),
    nextFields,
    oversizedKinds: PROFILE_KINDS.filter(
      (kind) =>
        codes[kind].valid && describeCode(nextSnapshot, nextProfiles[kind]).status === 'tooLarge',
    ),
  };
}
