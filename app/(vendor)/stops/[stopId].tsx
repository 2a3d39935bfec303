export { StopDetailScreen as default } from '@/features/batch-detail';
