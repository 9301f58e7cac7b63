import { registerApp } from '@/registerApp';
import { deviceServices } from '@/services/deviceServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL must be set when the release bundle is built.');
}

registerApp({
  ...deviceServices,
  apiUrl,
});
