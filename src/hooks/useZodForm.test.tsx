import { expect, it } from '@jest/globals';
import { act, renderHook } from '@testing-library/react-native';
import * as z from 'zod';

import { useZodForm } from './useZodForm';

const schema = z.object({ name: z.string(), diet: z.string() });

function useDogForm(savedValues) {
  const { setValue, formState } = useZodForm(schema, savedValues);
  return { setValue, isDirty: formState.isDirty };
}

it('still reports unsaved changes after the saved values change', async () => {
  const { result, rerender } = renderHook(useDogForm, { initialProps: { name: '', diet: '' } });
  await act(async () => result.current.setValue('name', 'Canela', { shouldDirty: true }));

  await act(async () => rerender({ name: '', diet: 'Croquetas' }));

  expect(result.current.isDirty).toBe(true);
});

it('reports no unsaved changes if only the saved values change', async () => {
  const { result, rerender } = renderHook(useDogForm, { initialProps: { name: '', diet: '' } });

  await act(async () => rerender({ name: '', diet: 'Croquetas' }));

  expect(result.current.isDirty).toBe(false);
});
