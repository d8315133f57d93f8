import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderInApp } from '../../../test/jest/render';
import { ReasonSheet } from './ReasonSheet';

async function renderSheet(typedReason) {
  const onClose = jest.fn();
  await renderInApp(
    <ReasonSheet
      title="Rechazar"
      message="Ana leerá el motivo."
      label="Motivo"
      confirmLabel="Confirmar"
      isSaving={false}
      error={null}
      onConfirm={jest.fn()}
      onClose={onClose}
    />,
  );
  await act(async () => fireEvent.changeText(screen.getByLabelText('Motivo'), typedReason));
  return { onClose };
}

test('closes at once if nothing was typed', async () => {
  const { onClose } = await renderSheet('');

  fireEvent.press(screen.getByLabelText('Cerrar'));

  expect(onClose).toHaveBeenCalled();
});

test('stays open if the user chooses to keep a typed reason', async () => {
  const { onClose } = await renderSheet('Estaré de viaje');

  fireEvent.press(screen.getByLabelText('Cerrar'));
  fireEvent.press(screen.getByLabelText('Seguir editando'));

  expect(onClose).not.toHaveBeenCalled();
  expect(screen.getByLabelText('Confirmar')).toBeOnTheScreen();
});

test('closes once the user agrees to discard a typed reason', async () => {
  const { onClose } = await renderSheet('Estaré de viaje');

  fireEvent.press(screen.getByLabelText('Cerrar'));
  fireEvent.press(screen.getByLabelText('Salir sin guardar'));

  expect(onClose).toHaveBeenCalled();
});

test('announces a field error to the screen reader', async () => {
  await renderSheet('');

  await act(async () => fireEvent.press(screen.getByLabelText('Confirmar')));

  const errorText = screen.getByRole('alert').props.children;
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(errorText);
});
