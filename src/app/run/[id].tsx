export { SavedRunScreen as default } from '@/features/savedRuns/SavedRunScreen';
