import Ionicons from '@expo/vector-icons/Ionicons';

// Google Fonts' files, cut with HarfBuzz's subsetter: Poppins has no Devanagari, which was most of
// its size, and Space Mono, which sets only codes, has Latin-1. The phone's own font draws the rest.
export const FONT_FILES = {
    Poppins_400Regular: require('../assets/fonts/Poppins_400Regular.ttf'),
    Poppins_500Medium: require('../assets/fonts/Poppins_500Medium.ttf'),
    Poppins_600SemiBold: require('../assets/fonts/Poppins_600SemiBold.ttf'),
    Poppins_700Bold: require('../assets/fonts/Poppins_700Bold.ttf'),
    SpaceMono_700Bold: require('../assets/fonts/SpaceMono_700Bold.ttf'),
    ...Ionicons.font,
};
