export { SavedRunsScreen as default } from '@/features/savedRuns/SavedRunsScreen';
