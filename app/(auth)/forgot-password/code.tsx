export { ResetCodeScreen as default } from '@/features/auth';
