import type { InputSources, PermissionServices } from '@/core/session/ports';

/** The inputs that one device library provides, and the permissions that they need. */
export interface DeviceAdapters {
  inputs: InputSources;
  permissions: PermissionServices;
}
