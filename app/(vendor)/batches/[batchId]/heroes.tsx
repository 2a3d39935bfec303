export { HeroPickerScreen as default } from '@/features/heroes';
