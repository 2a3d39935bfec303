export { SplitScreen as default } from '@/features/batch-editor';
