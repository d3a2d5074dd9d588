// A package's root import would bundle every weight.
import { DMSans_500Medium } from '@expo-google-fonts/dm-sans/500Medium';
import { DMSans_600SemiBold } from '@expo-google-fonts/dm-sans/600SemiBold';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { Sora_600SemiBold } from '@expo-google-fonts/sora/600SemiBold';
import { Sora_700Bold } from '@expo-google-fonts/sora/700Bold';
import Feather from '@expo/vector-icons/Feather';

export const FONT_ASSETS = {
  ...Feather.font,
  DMSans_500Medium,
  DMSans_600SemiBold,
  DMSans_700Bold,
  Sora_600SemiBold,
  Sora_700Bold,
};
