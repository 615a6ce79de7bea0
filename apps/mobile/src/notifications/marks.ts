import { create } from 'zustand';
import { onSignOut } from '../session';
import { deviceValue, isRecord } from '../storage/deviceValue';

/** By the id of a reminder or an alert. A dismissed one has lost its banner, but is still unread in the inbox. */
type Marks = Record<string, 'dismissed' | 'read'>;

const MOST_MARKS = 200;
const stored = deviceValue('reminders.marks', (value): value is Marks => isRecord(value));

export const useMarks = create<Marks>(() => stored.read() ?? {});

export function markReminders(ids: readonly string[], mark: Marks[string]): void {
  const entries = [...Object.entries(useMarks.getState()), ...ids.map((id) => [id, mark] as const)];
  const marks = Object.fromEntries(entries.slice(-MOST_MARKS));
  stored.write(marks);
  useMarks.setState(marks, true);
}

onSignOut(() => {
  stored.clear();
  useMarks.setState({}, true);
});
