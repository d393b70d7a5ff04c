/** Starts the relay for the preview that is served on `previewPort`. */
export function startRelay(previewPort: number): void {}
