import { z } from 'zod';

export const syncErrorSchema = z.object({
  kind: z.enum([
    'network',
    'timeout',
    'server',
    'rateLimited',
    'invalidResponse',
    'storage',
    'rejected',
    'photoMissing',
  ]),
  /** The server's error code. */
  code: z.string().nullable(),
  /** The refused field, such as "debrisCounts.1.count". */
  field: z.string().nullable(),
  photoId: z.string().nullable(),
});
export type SyncError = z.infer<typeof syncErrorSchema>;

/** Whether the same request can succeed later without an edit. */
export function isTransientError(error: SyncError): boolean {
  return error.kind !== 'rejected' && error.kind !== 'photoMissing';
}
