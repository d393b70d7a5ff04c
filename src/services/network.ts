import type { NetworkService } from '@/core/remote/ports';

export interface NetworkServices {
  network: NetworkService;
}
