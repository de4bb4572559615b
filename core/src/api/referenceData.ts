import { z } from 'zod';
import { calendarDateSchema } from '../dates/calendarDate';

/** The body of `GET /lotw/:call`. */
export const lotwActivitySchema = z.object({
  /** The callsign that `lastUploadDate` belongs to: the compound call if it has uploads, else its base call. */
  callsign: z.string(),
  /** `null` means that ARRL's activity file lists no upload. */
  lastUploadDate: calendarDateSchema.nullable(),
});

export type LotwActivity = z.infer<typeof lotwActivitySchema>;
