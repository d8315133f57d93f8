import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import type { DayMark } from '../../../../domain/availability';
import type { Availability } from '../../../../domain/caregiver';
import type { ActionInput } from '../../../../domain/contract';
import type { Day } from '../../../../domain/time';
import { useToast } from '../../../hooks/useToast';
import { callAction } from '../../../services/actions';

/** Shows a change at once, saves changes in the order they were made, and reverts a failed one. */
export function useDayMarks(savedMarks: Availability['days']) {
  const { showError } = useToast();
  const [optimisticMarks, setOptimisticMarks] = useState(new Map<Day, DayMark>());
  const mutation = useMutation({
    scope: { id: 'caregivers.markDays' },
    mutationFn: (input: ActionInput<'caregivers.markDays'>) =>
      callAction('caregivers.markDays', input),
    onError(error, { days }) {
      showError(error);
      setOptimisticMarks((marks) => new Map([...marks].filter(([day]) => !days.includes(day))));
    },
  });

  const getSavedMark = (day: Day): DayMark => savedMarks[day] ?? null;

  // The listener can lag behind the reply, so the marks are kept until it has delivered them.
  const isSynced = [...optimisticMarks].every(([day, mark]) => getSavedMark(day) === mark);
  if (optimisticMarks.size > 0 && isSynced && !mutation.isPending) setOptimisticMarks(new Map());

  function getDayMark(day: Day): DayMark {
    const optimisticMark = optimisticMarks.get(day);
    return optimisticMark === undefined ? getSavedMark(day) : optimisticMark;
  }

  function saveDayMarks(days: Day[], available: DayMark, onSuccess?: () => void) {
    const newMarks = days.map((day) => [day, available] as const);
    setOptimisticMarks((marks) => new Map([...marks, ...newMarks]));
    mutation.mutate({ days, available }, { onSuccess });
  }

  return { getDayMark, saveDayMarks };
}
