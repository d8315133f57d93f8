import { beforeEach, expect, jest, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';

import { backend } from '../../../test/jest/backend';
import { renderInApp } from '../../../test/jest/render';
import { AddressField } from './AddressField';

const INPUT_LABEL = 'Calle, número y colonia';
const TYPED_TEXT = 'Dakota 95, Nápoles';
const PLACE = {
  label: 'Nápoles',
  lat: 19.394,
  lng: -99.177,
  borough: '09014',
  precision: 'neighborhood',
};

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

async function typeAddress(text, onChange = jest.fn()) {
  await renderInApp(<AddressField label="Casa" value={null} onChange={onChange} />);
  await pressButton(/^Casa:/);
  fireEvent.changeText(screen.getByLabelText(INPUT_LABEL), text);
}

beforeEach(() => {
  backend.actions['places.geocodeAddress'] = () => ({ status: 'found', places: [PLACE] });
  backend.actions['places.locatePoint'] = () => ({
    borough: '09014',
    neighborhood: 'Nápoles',
    allowedBoroughs: ['09014', '09016'],
  });
});

test('confirms the typed text with the pin and the chosen borough', async () => {
  const onChange = jest.fn();
  await typeAddress(TYPED_TEXT, onChange);
  await pressButton(/^Nápoles/);
  fireEvent.press(await screen.findByRole('radio', { name: 'Miguel Hidalgo' }));
  await pressButton('Confirmar dirección');

  expect(onChange.mock.calls).toEqual([
    [{ text: TYPED_TEXT, lat: 19.394, lng: -99.177, borough: '09016' }],
  ]);
});

test('a saved address that is retyped as a distant one offers to move the pin', async () => {
  const onChange = jest.fn();
  const savedAddress = { text: 'Londres 200', lat: 19.355, lng: -99.163, borough: '09003' };
  await renderInApp(<AddressField label="Casa" value={savedAddress} onChange={onChange} />);
  await pressButton(/^Casa:/);

  fireEvent.changeText(screen.getByLabelText(INPUT_LABEL), TYPED_TEXT);
  await pressButton('Moverlo a Nápoles');
  await screen.findByRole('radio', { name: 'Benito Juárez' });
  await pressButton('Confirmar dirección');

  expect(onChange.mock.calls).toEqual([
    [{ text: TYPED_TEXT, lat: 19.394, lng: -99.177, borough: '09014' }],
  ]);
});

test('a pin outside the service area cannot be confirmed', async () => {
  backend.actions['places.locatePoint'] = () => null;
  await typeAddress(TYPED_TEXT);
  await pressButton(/^Nápoles/);
  await screen.findByText('Aún no llegamos aquí');

  expect(screen.getByRole('button', { name: 'Confirmar dirección' })).toBeDisabled();
});

test('closing the sheet keeps the typed text', async () => {
  await typeAddress(TYPED_TEXT);
  await screen.findByText('Nápoles');
  await pressButton('Cerrar');
  await pressButton(/^Casa:/);

  expect(screen.getByLabelText(INPUT_LABEL)).toHaveDisplayValue(TYPED_TEXT);
});

test('an overlong text shows the limit', async () => {
  await typeAddress('a'.repeat(201));
  expect(screen.getByText('Escribe máximo 200 caracteres.')).toBeOnTheScreen();
});
