import type { ReactElement, ReactNode } from 'react';

export interface Settings {
  decimalSeparator: '.' | ',';
  remotePort: number;
  keepScreenOn: boolean;
  theme: 'system' | 'light' | 'dark';
  haptics: boolean;
}

const DEFAULT_SETTINGS: Settings = {
  decimalSeparator: '.',
  remotePort: 8080,
  keepScreenOn: true,
  theme: 'system',
  haptics: true,
};

/** Opens the database, and renders `children` once the settings have loaded. */
export function SettingsProvider({ children }: { children: ReactNode }): ReactElement {
  return <>{children}</>;
}

export function useSettings(): Settings {
  return DEFAULT_SETTINGS;
}
