export { StopFormScreen as default } from '@/features/batch-editor';
