import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';

import { AppError } from '../../domain/errors';
import { MINUTE_MS, SECOND_MS } from '../../domain/time';
import { renderInApp } from '../../test/jest/render';
import { AppText } from '../components/ui/AppText';
import { ResourceView } from '../components/ui/ResourceView';
import { SYNC_TIMEOUT_MS } from '../services/resilientSubscription';
import { useListener } from './useListener';

function DogName({ source }) {
  return (
    <ResourceView resource={useListener(source)}>
      {(name) => <AppText>{name}</AppText>}
    </ResourceView>
  );
}

async function renderListener() {
  const subscribe = jest.fn(() => () => {});
  const { store } = await renderInApp(<DogName source={{ key: 'dog', subscribe }} />);
  return { store, subscribe, observer: subscribe.mock.calls[0][0] };
}

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

test('keeps its data after an error and shows its age', async () => {
  const { observer } = await renderListener();

  act(() => observer.onData('Canela'));
  act(() => observer.onError(new AppError('unreachable')));
  act(() => jest.advanceTimersByTime(3 * MINUTE_MS));

  expect(screen.getByText('Canela')).toBeOnTheScreen();
  expect(screen.getByText('Última actualización hace 3 min')).toBeOnTheScreen();
});

test('subscribes again after an error', async () => {
  const { observer, subscribe } = await renderListener();

  act(() => observer.onError(new AppError('unreachable')));
  act(() => jest.advanceTimersByTime(SECOND_MS));

  expect(subscribe).toHaveBeenCalledTimes(2);
});

test('shows an error with retry if the server never answers', async () => {
  await renderListener();

  act(() => jest.advanceTimersByTime(SYNC_TIMEOUT_MS));

  expect(screen.getByRole('button', { name: 'Reintentar' })).toBeOnTheScreen();
});

test('drops data that the rules no longer allow', async () => {
  const { observer, store } = await renderListener();

  act(() => observer.onData('Canela'));
  act(() => observer.onError(new AppError('forbidden')));

  expect(screen.queryByText('Canela')).toBeNull();
  expect(store.getState().cache.entries).toEqual({});
});
