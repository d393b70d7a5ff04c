export type NetworkServices = object;
