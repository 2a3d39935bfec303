export { PasswordResetFlow as default } from '@/features/auth';
