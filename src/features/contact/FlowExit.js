/** Ends a contact flow early, with nothing written. `outcomeType` is what the screen reports. */
export class FlowExit extends Error {
  constructor(outcomeType) {
    super(`contact flow ended with outcome "${outcomeType}"`);
    this.outcomeType = outcomeType;
  }
}
