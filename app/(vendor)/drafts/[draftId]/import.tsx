export { ImportScreen as default } from '@/features/stop-import';
