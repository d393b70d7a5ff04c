// One WebSocket stands for one TCP listener. Its messages are JSON, with bytes in base64.

export type RelayEvent =
  | { type: 'listening'; port: number }
  | { type: 'connection'; id: number; remoteAddress: string }
  | { type: 'data'; id: number; base64: string }
  | { type: 'written' | 'end' | 'close'; id: number };

export type RelayCommand =
  { type: 'write'; id: number; base64: string } | { type: 'close'; id: number };
