import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { openSocket } from '../api/socket';
import { createBoardReporter } from '../sync/boardReporter';
import { ASSIGNMENTS_QUERY_KEY } from './useAssignments';
import { lessonReportStore } from './useLiveBoardReport';

const ACTIVITIES_BY_ROUTE = { Lesson: 'lesson', Trainer: 'trainer', Room: 'group' };

/**
 * Connects `pupilId` to their class: reports to the live board and follows the teacher's changes.
 * Returns `{ arePensDown }`. A lost connection ends the pause, because the teacher no longer can.
 */
export function usePupilConnection(pupilId) {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const [arePensDown, setArePensDown] = useState(false);

  useEffect(() => {
    const socket = openSocket(pupilId);
    const refreshAssignments = () =>
      queryClient.invalidateQueries({ queryKey: ASSIGNMENTS_QUERY_KEY });
    let resumeTimer;

    function applyPensDown({ pensDownMs = 0 } = {}) {
      clearTimeout(resumeTimer);
      setArePensDown(pensDownMs > 0);
      if (pensDownMs > 0) resumeTimer = setTimeout(() => setArePensDown(false), pensDownMs);
    }

    const requestReport = createBoardReporter(socket, () => {
      const report = lessonReportStore.getState();
      return {
        activity: ACTIVITIES_BY_ROUTE[navigation.getRootState()?.routes.at(-1).name] ?? 'home',
        lesson: report.pupilId === pupilId ? report.lesson : undefined,
      };
    });

    socket.on('connect', () => {
      socket.emit('class:join', applyPensDown);
      requestReport();
      refreshAssignments();
    });
    socket.on('disconnect', () => applyPensDown());
    socket.on('class:pensDown', applyPensDown);
    socket.on('class:assignments', refreshAssignments);
    const unsubscribeReports = lessonReportStore.subscribe(requestReport);
    const unsubscribeRoutes = navigation.addListener('state', requestReport);

    return () => {
      unsubscribeReports();
      unsubscribeRoutes();
      socket.disconnect();
    };
  }, [navigation, pupilId, queryClient]);

  return { arePensDown };
}
