/** The Feather icon of each page. A page's accent has the page's name. */
export const PAGE_ICONS = {
  work: 'briefcase',
  personal: 'heart',
  both: 'layers',
  share: 'share-2',
};
