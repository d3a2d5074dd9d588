import Feather from '@expo/vector-icons/Feather';

/** A decorative icon. The control around it carries the accessible name. */
export function AppIcon({ name, size = 18, color }) {
  return <Feather aria-hidden name={name} size={size} color={color} />;
}
