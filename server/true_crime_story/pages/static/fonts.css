/* Subsets from Fontsource, under the SIL Open Font License: see fonts/LICENSE.txt. */
@font-face {
  font-family: 'Literata';
  font-weight: 400;
  font-style: normal;
  font-display: swap;
  src: url(fonts/literata-latin-400-normal.woff2);
  unicode-range: U+0000-00FF, U+0131, U+0152-0153, U+2000-206F, U+20AC, U+2122, U+2212;
}
@font-face {
  font-family: 'Literata';
  font-weight: 400;
  font-style: italic;
  font-display: swap;
  src: url(fonts/literata-latin-400-italic.woff2);
  unicode-range: U+0000-00FF, U+0131, U+0152-0153, U+2000-206F, U+20AC, U+2122, U+2212;
}
@font-face {
  font-family: 'Literata';
  font-weight: 600;
  font-style: normal;
  font-display: swap;
  src: url(fonts/literata-latin-600-normal.woff2);
  unicode-range: U+0000-00FF, U+0131, U+0152-0153, U+2000-206F, U+20AC, U+2122, U+2212;
}
@font-face {
  font-family: 'Literata';
  font-weight: 400;
  font-style: normal;
  font-display: swap;
  src: url(fonts/literata-latin-ext-400-normal.woff2);
  unicode-range: U+0100-02BA, U+1E00-1E9F;
}
@font-face {
  font-family: 'Literata';
  font-weight: 400;
  font-style: italic;
  font-display: swap;
  src: url(fonts/literata-latin-ext-400-italic.woff2);
  unicode-range: U+0100-02BA, U+1E00-1E9F;
}
@font-face {
  font-family: 'Literata';
  font-weight: 600;
  font-style: normal;
  font-display: swap;
  src: url(fonts/literata-latin-ext-600-normal.woff2);
  unicode-range: U+0100-02BA, U+1E00-1E9F;
}
@font-face {
  font-family: 'Literata';
  font-weight: 400;
  font-style: normal;
  font-display: swap;
  src: url(fonts/literata-cyrillic-400-normal.woff2);
  unicode-range: U+0301, U+0400-045F, U+0490-0491, U+2116;
}
@font-face {
  font-family: 'Literata';
  font-weight: 400;
  font-style: italic;
  font-display: swap;
  src: url(fonts/literata-cyrillic-400-italic.woff2);
  unicode-range: U+0301, U+0400-045F, U+0490-0491, U+2116;
}
@font-face {
  font-family: 'Literata';
  font-weight: 600;
  font-style: normal;
  font-display: swap;
  src: url(fonts/literata-cyrillic-600-normal.woff2);
  unicode-range: U+0301, U+0400-045F, U+0490-0491, U+2116;
}
@font-face {
  font-family: 'IBM Plex Sans';
  font-weight: 400;
  font-style: normal;
  font-display: swap;
  src: url(fonts/ibm-plex-sans-latin-400-normal.woff2);
  unicode-range: U+0000-00FF, U+0131, U+0152-0153, U+2000-206F, U+20AC, U+2122, U+2212;
}
@font-face {
  font-family: 'IBM Plex Sans';
  font-weight: 600;
  font-style: normal;
  font-display: swap;
  src: url(fonts/ibm-plex-sans-latin-600-normal.woff2);
  unicode-range: U+0000-00FF, U+0131, U+0152-0153, U+2000-206F, U+20AC, U+2122, U+2212;
}
@font-face {
  font-family: 'IBM Plex Sans';
  font-weight: 400;
  font-style: normal;
  font-display: swap;
  src: url(fonts/ibm-plex-sans-cyrillic-400-normal.woff2);
  unicode-range: U+0301, U+0400-045F, U+0490-0491, U+2116;
}
@font-face {
  font-family: 'IBM Plex Sans';
  font-weight: 600;
  font-style: normal;
  font-display: swap;
  src: url(fonts/ibm-plex-sans-cyrillic-600-normal.woff2);
  unicode-range: U+0301, U+0400-045F, U+0490-0491, U+2116;
}
@font-face {
  font-family: 'PT Mono';
  font-weight: 400;
  font-style: normal;
  font-display: swap;
  src: url(fonts/pt-mono-latin-400-normal.woff2);
  unicode-range: U+0000-00FF, U+0131, U+0152-0153, U+2000-206F, U+20AC, U+2122, U+2212;
}
@font-face {
  font-family: 'PT Mono';
  font-weight: 400;
  font-style: normal;
  font-display: swap;
  src: url(fonts/pt-mono-cyrillic-400-normal.woff2);
  unicode-range: U+0301, U+0400-045F, U+0490-0491, U+2116;
}
@font-face {
  font-family: 'Noto Naskh Arabic';
  font-weight: 400;
  font-style: normal;
  font-display: swap;
  src: url(fonts/noto-naskh-arabic-arabic-400-normal.woff2);
  unicode-range: U+0600-06FF, U+0750-077F, U+FB50-FDFF, U+FE70-FEFC;
}
@font-face {
  font-family: 'Noto Naskh Arabic';
  font-weight: 600;
  font-style: normal;
  font-display: swap;
  src: url(fonts/noto-naskh-arabic-arabic-600-normal.woff2);
  unicode-range: U+0600-06FF, U+0750-077F, U+FB50-FDFF, U+FE70-FEFC;
}
