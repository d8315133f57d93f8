import { beforeEach, expect, it, jest } from '@jest/globals';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { buildDog } from '../../../dev/factories/dogs';
import { MAX_DOGS_PER_OWNER } from '../../../domain/dog';
import { AppError } from '../../../domain/errors';
import { EditDogScreen } from '../../../src/screens/dog-editor/containers/EditDogScreen';
import { NewDogScreen } from '../../../src/screens/dog-editor/containers/NewDogScreen';
import { DogsScreen } from '../../../src/screens/dogs/containers/DogsScreen';
import { createDog, updateDog } from '../../../src/services/dogs';
import { backend, emitSnapshots } from '../backend';
import { TEST_DOG } from '../builders';
import { renderInApp } from '../render';

jest.mock('../../../src/services/dogs', () => ({
  ...jest.requireActual('../../../src/services/dogs'),
  createDog: jest.fn(),
  updateDog: jest.fn(() => new Promise(() => {})),
}));

beforeEach(() => {
  backend.queries.dogs = [{ ...TEST_DOG, name: 'Canela', breed: 'Beagle', medication: 'Apoquel' }];
});

function pressSave() {
  return userEvent.press(screen.getByRole('button', { name: 'Guardar' }));
}

it('announces a listed dog as one sentence', async () => {
  await renderInApp(<DogsScreen />);
  expect(screen.getByRole('button', { name: /^Canela. Beagle.*Toma medicamento$/ })).toBeVisible();
});

it('expands a collapsed section that has an error', async () => {
  await renderInApp(<EditDogScreen route={{ params: { dogId: TEST_DOG.id } }} />);
  fireEvent.changeText(screen.getByLabelText('Peso en kilos'), '10 libras');
  await userEvent.press(screen.getByRole('button', { name: /^Raza, edad y peso/ }));
  await pressSave();

  expect(await screen.findByText(/Escribe el peso en kilos/)).toBeVisible();
  expect(screen.getByLabelText('Peso en kilos')).toHaveDisplayValue('10 libras');
});

it('keeps an edit that another device makes while the form is open', async () => {
  await renderInApp(<EditDogScreen route={{ params: { dogId: TEST_DOG.id } }} />);
  fireEvent.changeText(screen.getByLabelText('Nombre'), 'Canelita');
  backend.queries.dogs = [{ ...backend.queries.dogs[0], medication: 'Insulina' }];
  await emitSnapshots();
  await pressSave();

  expect(updateDog).toHaveBeenCalledWith(TEST_DOG.id, { name: 'Canelita' });
});

it('retries a failed save with the same dog id', async () => {
  jest.mocked(createDog).mockRejectedValue(new AppError('unreachable'));
  await renderInApp(<NewDogScreen />);
  fireEvent.changeText(screen.getByLabelText('Nombre'), 'Toby');
  await userEvent.press(screen.getByRole('radio', { name: /^Grande/ }));
  await pressSave();
  await screen.findByText(/No pudimos comunicarnos/);
  await pressSave();

  const [[firstDog], [secondDog]] = jest.mocked(createDog).mock.calls;
  expect(firstDog).toMatchObject({ name: 'Toby', size: 'large' });
  expect(secondDog).toEqual(firstDog);
});

it.each([
  ['Agregar perro', DogsScreen],
  ['Guardar', NewDogScreen],
])('disables "%s" at the dog limit, with the reason', async (buttonName, Screen) => {
  backend.queries.dogs = Array.from({ length: MAX_DOGS_PER_OWNER }, () =>
    buildDog(TEST_DOG.ownerId),
  );
  await renderInApp(<Screen />);

  expect(screen.getByRole('button', { name: buttonName })).toBeDisabled();
  expect(screen.getByText(/Puedes tener hasta 50 perros/)).toBeVisible();
});

it('says when the dog of a link is not in the list', async () => {
  await renderInApp(<EditDogScreen route={{ params: { dogId: 'unknown' } }} />);
  expect(screen.getByText('No encontramos a este perro')).toBeVisible();
});
