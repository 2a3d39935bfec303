export { BatchDetailScreen as default } from '@/features/batch-detail';
