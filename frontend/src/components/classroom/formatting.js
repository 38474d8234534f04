import { addLocalDays } from '@sureline/core/streak';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** `dueDate` and `today` are YYYY-MM-DD dates. */
export function formatDueDate(dueDate, today) {
  if (dueDate === today) return 'Due today';
  if (dueDate === addLocalDays(today, 1)) return 'Due tomorrow';
  return `${dueDate < today ? 'Was due' : 'Due'} ${format(parseISO(dueDate), 'EEE d MMM')}`;
}
