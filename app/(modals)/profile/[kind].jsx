import { useLocalSearchParams } from 'expo-router';

import { EditorScreen } from '@/components/editor/EditorScreen';
import { UnknownRouteScreen } from '@/components/errors/UnknownRouteScreen';
import { PROFILE_KINDS } from '@/constants/profiles';
import { useContactStore } from '@/providers/StoresContext';

export default function EditorRoute() {
  const { kind } = useLocalSearchParams();
  const contactId = useContactStore((state) => state.snapshot?.id);

  if (!PROFILE_KINDS.includes(kind)) {
    return <UnknownRouteScreen />;
  }
  // The key drops a draft that was made for another contact.
  return <EditorScreen key={`${kind}:${contactId}`} kind={kind} />;
}
