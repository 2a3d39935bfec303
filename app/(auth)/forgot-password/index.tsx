export { ResetRequestScreen as default } from '@/features/auth';
