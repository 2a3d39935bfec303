export { ShopfrontPhotoScreen as default } from '@/features/profile';
