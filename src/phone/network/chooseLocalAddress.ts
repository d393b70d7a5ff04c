import type { InterfaceAddress } from '../../../modules/physics-lab-device';

/**
 * In order of preference. This is an allowlist, because cellular (`pdp_ip0`, `rmnet0`, `ccmni0`)
 * and VPN (`utun0`, `tun0`, `ipsec0`) interfaces have many names, and private addresses too.
 */
const LOCAL_INTERFACE_PATTERNS = [
  // Wi-Fi on iOS and on Android.
  /^(en0|wlan0)$/,
  // The phone's own hotspot: `bridge100` on iOS, the others on Android.
  /^(bridge\d+|(s?wlan|ap|softap)\d+|ap_br_\w+)$/,
  // Ethernet adapters and USB tethering.
  /^(en|eth|rndis|ncm)\d+$/,
];

/** Self-assigned addresses, and those that 464XLAT uses inside the phone, reach no other device. */
const UNREACHABLE_ADDRESS_PATTERN = /^(169\.254|192\.0\.0)\./;

export function chooseLocalAddress(interfaces: InterfaceAddress[]): string | null {
  const candidates = interfaces.filter(({ address }) => !UNREACHABLE_ADDRESS_PATTERN.test(address));
  for (const pattern of LOCAL_INTERFACE_PATTERNS) {
    const match = candidates.find(({ interfaceName }) => pattern.test(interfaceName));
    if (match) return match.address;
  }
  return null;
}
