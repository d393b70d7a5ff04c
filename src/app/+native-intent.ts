export { redirectSystemPath } from '@/features/importFile/redirectSystemPath';
