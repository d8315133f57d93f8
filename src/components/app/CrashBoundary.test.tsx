import { beforeEach, expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { renderInApp } from '../../../test/jest/render';
import { getConfiguration } from '../../services/configuration';
import { CrashBoundary } from './CrashBoundary';

const RENDER_ERROR = new Error('Render failed');

function FailingScreen() {
  throw RENDER_ERROR;
}

beforeEach(async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderInApp(
    <CrashBoundary>
      <FailingScreen />
    </CrashBoundary>,
  );
});

test('reports a render error to the CrashReporter', () => {
  expect(getConfiguration().crashReporter.record).toHaveBeenCalledWith(RENDER_ERROR);
});

test('offers a retry after a render error', () => {
  expect(screen.getByRole('button', { name: 'Reintentar' })).toBeOnTheScreen();
});
