export const PROFILE_KINDS = ['work', 'personal', 'both'];

export const SHARE_PAGE = 'share';

export const PAGE_NAMES = [...PROFILE_KINDS, SHARE_PAGE];

/** Fields that a contact has at most once, with the Profile flag that selects each. */
export const SCALAR_FIELDS = [
  { type: 'name', flagName: 'includeName' },
  { type: 'company', flagName: 'includeCompany' },
  { type: 'department', flagName: 'includeDepartment' },
  { type: 'jobTitle', flagName: 'includeJobTitle' },
];

/** The snapshot's item lists, with the Profile array that holds the selected keys of each. */
export const ITEM_LISTS = [
  { type: 'phone', listName: 'phones', keysName: 'phoneKeys' },
  { type: 'email', listName: 'emails', keysName: 'emailKeys' },
  { type: 'address', listName: 'addresses', keysName: 'addressKeys' },
  { type: 'url', listName: 'urls', keysName: 'urlKeys' },
];
