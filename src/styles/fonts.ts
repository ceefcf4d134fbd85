import { IBMPlexMono_400Regular } from '@expo-google-fonts/ibm-plex-mono/400Regular';
import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_500Medium } from '@expo-google-fonts/ibm-plex-sans/500Medium';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';

export const FONTS = {
  PlexSans: IBMPlexSans_400Regular,
  PlexSansMedium: IBMPlexSans_500Medium,
  PlexSansSemiBold: IBMPlexSans_600SemiBold,
  PlexMono: IBMPlexMono_400Regular,
};
