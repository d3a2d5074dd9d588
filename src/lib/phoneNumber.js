/** Returns whether a plus sign precedes the first digit, as in "+1 555 0100" or "(+49) 30 1234". */
export function hasCountryCode(phoneNumber) {
  return /^\D*\+/.test(phoneNumber);
}
