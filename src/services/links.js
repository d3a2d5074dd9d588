import * as Linking from 'expo-linking';
import { Share } from 'react-native';

export const links = {
  openUrl: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
  // Android discards the `url` option, so the URL is passed in `message`.
  shareText: (message) => Share.share({ message }),
};
