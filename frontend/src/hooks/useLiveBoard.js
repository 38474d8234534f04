import { getTileStatus, summarizeBoard } from '@sureline/core/classroom';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { emitRequest, openSocket } from '../api/socket';
import { getClassQueryKey } from './useClasses';

const CLOCK_INTERVAL_MS = 5000;
/** Tiles that arrive within this interval are rendered together. */
const BATCH_INTERVAL_MS = 100;
const WATCH_RETRY_DELAY_MS = 2000;

/** Events can arrive out of order, so a tile replaces only a lower version of itself. */
function mergeTiles(tilesByPupilId, tiles) {
  const mergedTiles = { ...tilesByPupilId };
  for (const tile of tiles) {
    if (tile.version > (mergedTiles[tile.pupilId]?.version ?? 0))
      mergedTiles[tile.pupilId] = { ...tile, reportedAt: Date.now() - tile.ageMs };
  }
  return mergedTiles;
}

/** `connection` is 'connecting', 'live' or 'lost'. */
function useTiles(classId) {
  const queryClient = useQueryClient();
  const [tilesByPupilId, setTilesByPupilId] = useState({});
  const [connection, setConnection] = useState('connecting');

  useEffect(() => {
    const socket = openSocket();
    const refreshClass = () =>
      queryClient.invalidateQueries({ queryKey: getClassQueryKey(classId), exact: true });
    const pendingTiles = [];
    let isLoadingSnapshot = false;
    let retryTimer;

    // A snapshot replaces every tile, so tiles that arrive before it are applied after it.
    function applyPendingTiles() {
      if (isLoadingSnapshot || pendingTiles.length === 0) return;
      const tiles = pendingTiles.splice(0);
      setTilesByPupilId((current) => mergeTiles(current, tiles));
    }

    async function watchBoard() {
      clearTimeout(retryTimer);
      isLoadingSnapshot = true;
      try {
        const { tiles } = await emitRequest(socket, 'board:watch', { classId });
        setTilesByPupilId(mergeTiles({}, tiles));
        setConnection('live');
        refreshClass();
      } catch (error) {
        setConnection('lost');
        if (!error.isRefusal && socket.connected)
          retryTimer = setTimeout(watchBoard, WATCH_RETRY_DELAY_MS);
      }
      isLoadingSnapshot = false;
    }

    socket.on('connect', watchBoard);
    socket.on('board:expired', watchBoard);
    socket.on('class:changed', refreshClass);
    socket.on('disconnect', () => setConnection('lost'));
    socket.on('connect_error', () => setConnection('lost'));
    socket.on('board:tile', (tile) => pendingTiles.push(tile));
    const batchTimer = setInterval(applyPendingTiles, BATCH_INTERVAL_MS);
    return () => {
      clearInterval(batchTimer);
      clearTimeout(retryTimer);
      socket.disconnect();
    };
  }, [classId, queryClient]);

  return { tilesByPupilId, connection };
}

/** Returns the time `now`, and the last time `pausedAt` at which `isPaused` was true. */
function usePausableClock(isPaused) {
  const [clock, setClock] = useState(() => ({ now: Date.now(), pausedAt: 0 }));
  useEffect(() => {
    const updateClock = () =>
      setClock(({ pausedAt }) => ({ now: Date.now(), pausedAt: isPaused ? Date.now() : pausedAt }));
    const timer = setInterval(updateClock, CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isPaused]);
  return clock;
}

/** The live board of a class: `{ entries, summary, connection }`, with an entry for each pupil. */
export function useLiveBoard({ id, pupils, pensDownMs }) {
  const { tilesByPupilId, connection } = useTiles(id);
  const { now, pausedAt } = usePausableClock(pensDownMs > 0);
  const entries = pupils.map((pupil) => {
    const tile = tilesByPupilId[pupil.id];
    const idleMs = now - Math.max(pausedAt, tile?.reportedAt ?? now);
    return { pupil, tile, status: getTileStatus({ tile, idleMs, isLockedOut: pupil.isLockedOut }) };
  });
  return { entries, summary: summarizeBoard(entries), connection };
}
