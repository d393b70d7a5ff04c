export type CameraServices = object;
