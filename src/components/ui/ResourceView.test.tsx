import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { renderInApp } from '../../../test/jest/render';
import { OFFLINE_ERROR } from '../../hooks/resource';
import { ResourceView } from './ResourceView';

const CURRENT_RESOURCE = { data: [], error: null, updatedAt: Date.now(), retry() {} };
const STALE_RESOURCE = { ...CURRENT_RESOURCE, error: OFFLINE_ERROR };

test.each([
  ['stale', STALE_RESOURCE],
  ['current', CURRENT_RESOURCE],
])('shows one age label for a stale resource inside a %s one', async (_name, outerResource) => {
  await renderInApp(
    <ResourceView resource={outerResource}>
      {() => <ResourceView resource={STALE_RESOURCE}>{() => null}</ResourceView>}
    </ResourceView>,
  );
  expect(screen.getAllByText(/^Última actualización/)).toHaveLength(1);
});
