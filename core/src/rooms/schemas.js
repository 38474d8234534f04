import { z } from 'zod';
import { countPoints, pointSchema, strokeSchema } from '../drawing/index.js';
import { lessonIdSchema } from '../progress/index.js';
import { stopAtFirstInvalidItem } from '../validation/index.js';
import { joinCodeSchema } from './codes.js';
import {
  MAX_LIVE_INK_POINTS,
  MAX_RACE_STEP_POINTS,
  MAX_RACE_STEP_STROKES,
  ROOM_CAPACITIES,
} from './limits.js';

export const REPORT_REASONS = ['sexual', 'hateful', 'scribbling', 'other'];

/** The server sets `color`, `layerId` and `authorId`, so those of the client are dropped. */
const roomStrokeSchema = strokeSchema.pick({ id: true, points: true, width: true }).extend({
  kind: z.literal('ink').default('ink'),
  hasPressure: z.boolean().default(false),
});

/** `utcOffsetMinutes` locates the user's calendar day, for the free session limit. */
export const seatRequestSchema = z.object({
  utcOffsetMinutes: z
    .int()
    .min(-12 * 60)
    .max(14 * 60)
    .default(0),
  skipReplay: z.boolean().default(false),
});

export const createRoomSchema = seatRequestSchema.extend({
  type: z.enum(Object.keys(ROOM_CAPACITIES)).default('canvas'),
  lessonId: lessonIdSchema.nullish(),
});

export const joinRoomSchema = seatRequestSchema.extend({ code: joinCodeSchema });
export const joinFormSchema = joinRoomSchema.pick({ code: true });

export const readLogSchema = z.object({ afterSequence: z.int32().min(0) });
export const addStrokeSchema = z.object({ stroke: roomStrokeSchema });
export const undoStrokeSchema = z.object({ strokeId: strokeSchema.shape.id });

/** `points` are those added since the previous event. An empty list cancels the stroke. */
export const liveInkSchema = roomStrokeSchema.omit({ kind: true }).extend({
  points: stopAtFirstInvalidItem(z.array(pointSchema.omit({ t: true })).max(MAX_LIVE_INK_POINTS)),
});

/** The client's `score` is dropped, because the server scores `strokes` itself. */
export const raceStepSchema = z.object({
  index: z.int32().min(0),
  round: z.int32().optional(),
  strokes: stopAtFirstInvalidItem(
    z.array(roomStrokeSchema.pick({ kind: true, points: true })).max(MAX_RACE_STEP_STROKES),
  )
    .refine(
      (strokes) => countPoints(strokes) <= MAX_RACE_STEP_POINTS,
      `Expected at most ${MAX_RACE_STEP_POINTS} points in all.`,
    )
    .default([]),
});

export const rematchSchema = z.object({ round: z.int32().min(1) });

export const memberSchema = z.object({ userId: z.uuid() });
export const reportSchema = memberSchema.extend({ reason: z.enum(REPORT_REASONS) });
