/** The vCard TYPE of each expo-contacts label token that applies to every kind of item. */
export const LOCATION_TYPES = new Map([
  ['home', 'HOME'],
  ['work', 'WORK'],
]);

/** The vCard TYPE of each label token of a phone number. */
export const PHONE_TYPES = new Map([
  ...LOCATION_TYPES,
  ['mobile', 'CELL'],
  ['iPhone', 'CELL'],
  ['appleWatch', 'CELL'],
  ['workMobile', 'WORK,CELL'],
  ['companyMain', 'WORK'],
  ['faxHome', 'HOME,FAX'],
  ['faxWork', 'WORK,FAX'],
  ['otherFax', 'FAX'],
  ['pager', 'PAGER'],
  ['workPager', 'WORK,PAGER'],
]);
