/** Adds `listener` to a native module's event, and returns the function that removes it. */
export function subscribeToEvent(nativeModule, eventName, listener) {
  const subscription = nativeModule.addListener(eventName, listener);
  return () => subscription.remove();
}
