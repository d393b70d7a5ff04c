export { ImportRecordingScreen as default } from '@/features/importRecording/ImportRecordingScreen';
