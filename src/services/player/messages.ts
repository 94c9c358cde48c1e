import { z } from 'zod';

const pageMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({
    type: z.literal('progress'),
    /** The id of the last `seek` command that the page had received. */
    seekId: z.int(),
    /** An IFrame API state: see `PLAYER_STATES`. */
    state: z.int(),
    positionMs: z.number().nonnegative(),
    durationMs: z.number().nonnegative(),
    rate: z.number().positive(),
  }),
  z.object({ type: z.literal('autoplayBlocked') }),
  /** `code` is an IFrame API error code, or null if the API script did not load. */
  z.object({ type: z.literal('error'), code: z.int().nullable() }),
]);

export const PLAYER_STATES = { ended: 0, playing: 1, paused: 2, buffering: 3 } as const;

export type PageMessage = z.infer<typeof pageMessageSchema>;
export type ProgressMessage = Extract<PageMessage, { type: 'progress' }>;

export type PlayerCommand =
  | { type: 'play' }
  | { type: 'pause' }
  | { type: 'seek'; seekId: number; positionMs: number }
  | { type: 'setRate'; rate: number }
  /** The page reports its position as soon as playback passes one of `timesMs`. */
  | { type: 'setReportTimes'; timesMs: readonly number[] };

/** Returns null for any other text: third-party frames in the page can also post messages. */
export function parsePageMessage(json: string): PageMessage | null {
  try {
    return pageMessageSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}
