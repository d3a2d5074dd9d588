import { useLocalSearchParams } from 'expo-router';

import { EditorScreen } from '@/components/editor/EditorScreen';
import { UnknownRouteScreen } from '@/components/errors/UnknownRouteScreen';
import { PROFILE_KINDS } from '@/constants/profiles';

export default function EditorRoute() {
  const { kind } = useLocalSearchParams();

  return PROFILE_KINDS.includes(kind) ? (
    <EditorScreen key={kind} kind={kind} />
  ) : (
    <UnknownRouteScreen />
  );
}
