export { DrawingCard as DialElement } from './DrawingCard';
