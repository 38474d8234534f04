import { formatSignInCards, formatWorksheet } from '@sureline/core/classroom';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { getClassLink } from '../api/classroomService';
import { printHtml } from '../platform/printHtml';
import { showErrorToast } from '../stores/toasts';
import { getLessonQueryOptions } from './useLesson';

function usePrintMutation(formatHtml) {
  return useMutation({
    mutationFn: async (variables) => printHtml(await formatHtml(variables)),
    onError: (error) => showErrorToast("We couldn't print that", error),
  });
}

/** A mutation that takes the pupils whose sign-in cards it prints. */
export function useCardPrinting({ name, code }) {
  return usePrintMutation((pupils) =>
    formatSignInCards({ name, code, pupils, joinUrl: getClassLink(code) }),
  );
}

/** A mutation that takes the id of the lesson whose worksheet it prints. */
export function useWorksheetPrinting() {
  const queryClient = useQueryClient();
  return usePrintMutation(async (lessonId) =>
    formatWorksheet(
      await queryClient.fetchQuery({ ...getLessonQueryOptions(lessonId), retry: false }),
    ),
  );
}
