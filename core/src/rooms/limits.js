export const ROOM_CAPACITIES = { canvas: 4, race: 2, public: 4 };

/** The ink colour of each seat. Each has a contrast of at least 4.5 with white. */
export const SEAT_COLORS = ['#0b6bcb', '#c8500a', '#0f7d5c', '#a433a8'];

/** How long a disconnected client buffers its events before its session ends. */
export const RECONNECT_TIMEOUT_MS = 30_000;

export const LIVE_INK_INTERVAL_MS = 100;
export const MAX_LIVE_INK_POINTS = 200;

/** Adding a stroke and undoing it are one log entry each. */
export const MAX_LOG_ENTRIES = 20_000;

export const RACE_COUNTDOWN_MS = 4000;
export const MAX_RACE_STEP_STROKES = 100;
export const MAX_RACE_STEP_POINTS = 15_000;
