export { BatchEditorScreen as default } from '@/features/batch-editor';
