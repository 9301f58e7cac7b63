import { screenReader } from '@/services/screenReader';
import { tokenStorage } from '@/services/tokenStorage';

/** The native implementations that the release and the development build share. */
export const deviceServices = {
  screenReader,
  tokenStorage,
};
