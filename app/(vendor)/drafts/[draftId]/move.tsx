export { MoveStopsScreen as default } from '@/features/batch-editor';
