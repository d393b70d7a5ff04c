import { useRoute } from 'expo-router';
import { z } from 'zod';

const paramsSchema = z.object({ uri: z.string() }).catch({ uri: '' });

/** Returns the route's `uri` parameter, or an empty string. */
export function useUriParam(): string {
  // useLocalSearchParams decodes a second time, which breaks a content URI that contains %2F.
  return paramsSchema.parse(useRoute().params).uri;
}
