/** The required release settings, for checks whose output is never shipped. */
export const EXAMPLE_SETTINGS = {
  APPLICATION_ID: 'com.example.release',
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  EXPO_PUBLIC_LINK_HOST: 'links.example.com',
};
