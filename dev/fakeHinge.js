import { Dimensions } from 'react-native';

const HINGE_THICKNESS = 20;

/** A hinge across the middle of the window, in the direction of the `hinge` switch. */
export function createFakeHinge(switches) {
  function readHinge() {
    const orientation = switches.getState().hinge;
    const { width, height } = Dimensions.get('window');
    if (orientation === 'vertical') {
      return {
        orientation,
        x: (width - HINGE_THICKNESS) / 2,
        y: 0,
        width: HINGE_THICKNESS,
        height,
      };
    }
    if (orientation === 'horizontal') {
      return {
        orientation,
        x: 0,
        y: (height - HINGE_THICKNESS) / 2,
        width,
        height: HINGE_THICKNESS,
      };
    }
    return null;
  }

  function onHingeChange(callback) {
    const emitHinge = () => callback(readHinge());
    const unsubscribeFromSwitches = switches.subscribe(emitHinge);
    const windowSubscription = Dimensions.addEventListener('change', emitHinge);
    return () => {
      unsubscribeFromSwitches();
      windowSubscription.remove();
    };
  }

  return { getHinge: async () => readHinge(), onHingeChange };
}
