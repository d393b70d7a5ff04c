export { DrawingCard as VectorElement } from './DrawingCard';
