import { expect, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { ExpandableText } from './ExpandableText';

test('a long text is truncated until it is expanded', () => {
  render(<ExpandableText variant="body" text={'Cuido perros. '.repeat(40)} />);
  expect(screen.getByText(/Cuido/)).toHaveProp('numberOfLines', 5);

  fireEvent.press(screen.getByLabelText('Leer más'));

  expect(screen.getByText(/Cuido/).props.numberOfLines).toBeUndefined();
});

test('a short text has no button', () => {
  render(<ExpandableText variant="body" text="Cuido perros." />);
  expect(screen.queryByRole('button')).toBeNull();
});
