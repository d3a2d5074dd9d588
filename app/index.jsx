export { PickContactScreen as default } from '@/components/welcome/PickContactScreen';
