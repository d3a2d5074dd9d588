import { ActivityIndicator } from 'react-native';

import { AppIcon } from '@/components/common/AppIcon';

/** A button's icon, which becomes a spinner while the button's action runs. */
export function BusyIcon({ name, color, isBusy }) {
  if (isBusy) {
    return <ActivityIndicator aria-hidden color={color} />;
  }
  return name ? <AppIcon name={name} color={color} /> : null;
}
