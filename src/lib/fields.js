import { ITEM_LISTS, SCALAR_FIELDS } from '@/constants/profiles';
import { formatFullName } from '@/lib/fullName';

/**
 * Lists what `snapshot` offers for selection, in editor order. A scalar field is
 * `{ id, type, flagName, value }`, and an item field is `{ id, type, keysName, item }`.
 */
export function listFields(snapshot) {
  const scalarFields = SCALAR_FIELDS.map(({ type, flagName }) => ({
    id: type,
    type,
    flagName,
    value: type === 'name' ? formatFullName(snapshot) : snapshot[type],
  }));
  const itemFields = ITEM_LISTS.flatMap(({ type, listName, keysName }) =>
    snapshot[listName].map((item) => ({ id: `${type}:${item.key}`, type, keysName, item })),
  );
  return [...scalarFields.filter((field) => field.value), ...itemFields];
}

export function listSelectedFields(snapshot, profile) {
  const keySets = Object.fromEntries(
    ITEM_LISTS.map(({ keysName }) => [keysName, new Set(profile[keysName])]),
  );
  return listFields(snapshot).filter((field) =>
    field.item ? keySets[field.keysName].has(field.item.key) : profile[field.flagName],
  );
}
