export { ExperimentScreen as default } from '@/features/run/ExperimentScreen';
