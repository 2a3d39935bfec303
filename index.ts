import { parseReleaseApiUrl } from '@/config/apiUrl';
import { registerApp } from '@/registerApp';
import { nativeServices } from '@/services/native';

registerApp({ ...nativeServices, apiUrl: parseReleaseApiUrl(process.env.EXPO_PUBLIC_API_URL) });
