export { CodesScreen as default } from '@/components/codes/CodesScreen';
