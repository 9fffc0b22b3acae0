import cyrillicMore from '@fontsource-variable/inter/files/inter-cyrillic-ext-wght-normal.woff2';
import cyrillic from '@fontsource-variable/inter/files/inter-cyrillic-wght-normal.woff2';
import symbols from '@fontsource-variable/inter/files/inter-extra-wght-normal.woff2';
import greekMore from '@fontsource-variable/inter/files/inter-greek-ext-wght-normal.woff2';
import greek from '@fontsource-variable/inter/files/inter-greek-wght-normal.woff2';
import latinMore from '@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2';
import latin from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';
import vietnamese from '@fontsource-variable/inter/files/inter-vietnamese-wght-normal.woff2';
import Ionicons from '@expo/vector-icons/Ionicons';

/** Each file with the Unicode blocks that it draws on. Where two overlap, the browser tries the later first. */
const INTER = [
  [symbols, 'U+2000-25FF'],
  [greekMore, 'U+1F00-1FFF'],
  [greek, 'U+370-3FF'],
  [cyrillicMore, 'U+460-52F'],
  [cyrillic, 'U+400-45F, U+490-491, U+2116'],
  [latinMore, 'U+100-36F, U+1D00-1EFF, U+20A0-20CF'],
  [vietnamese, 'U+1EA0-1EF9'],
  [latin, 'U+0-FF, U+131, U+152-153, U+2000-206F, U+20AC, U+2122, U+2212'],
] as const;

// A file is fetched when text first needs it, and the system's face stands in until then.
for (const [url, unicodeRange] of INTER) {
  document.fonts.add(
    new FontFace('Inter', `url("${url}")`, { unicodeRange, weight: '100 900', display: 'swap' }),
  );
}

// Every screen needs these two, so they arrive while the app is still starting.
void Promise.allSettled([document.fonts.load('1em Inter'), Ionicons.loadFont()]);
