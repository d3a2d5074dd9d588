export { AboutSheet as default } from '@/components/about/AboutSheet';
