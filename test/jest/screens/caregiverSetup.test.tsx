import { describe, expect, jest, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { AppError } from '../../../domain/errors';
import { AboutStepScreen } from '../../../src/screens/caregiver-setup/containers/AboutStepScreen';
import { CaregiverSetupScreen } from '../../../src/screens/caregiver-setup/containers/CaregiverSetupScreen';
import { HomeStepScreen } from '../../../src/screens/caregiver-setup/containers/HomeStepScreen';
import { IdentityStepScreen } from '../../../src/screens/caregiver-setup/containers/IdentityStepScreen';
import { PledgeStepScreen } from '../../../src/screens/caregiver-setup/containers/PledgeStepScreen';
import { PreviewScreen } from '../../../src/screens/caregiver-setup/containers/PreviewScreen';
import { ServicesStepScreen } from '../../../src/screens/caregiver-setup/containers/ServicesStepScreen';
import { backend, emitSnapshots } from '../backend';
import { TEST_CAREGIVER_USER } from '../builders';
import { renderInApp } from '../render';
import { serveCaregiver } from './caregiverBackend';

function renderSetup(element, stage, overrides = {}) {
  serveCaregiver(stage, overrides);
  return renderInApp(element, { user: TEST_CAREGIVER_USER });
}

function pressSave() {
  fireEvent.press(screen.getByRole('button', { name: 'Guardar' }));
}

describe('the checklist', () => {
  test('says what keeps a new profile out of search', async () => {
    await renderSetup(<CaregiverSetupScreen />, 'new');

    expect(await screen.findByText('Agrega tu identificación y una selfie.')).toBeTruthy();
    expect(screen.queryByRole('button', { name: 'Enviar a revisión' })).toBeNull();
  });

  test('shows the reason of a rejection and offers to resubmit', async () => {
    await renderSetup(<CaregiverSetupScreen />, 'rejected');

    expect(await screen.findByText('La foto está borrosa.')).toBeTruthy();
    expect(screen.getByRole('button', { name: 'Enviar de nuevo' })).toBeTruthy();
  });

  test('withdraws a rejected home after a confirmation', async () => {
    const withdrawHome = jest.fn(() => new Promise(() => {}));
    backend.actions['caregivers.withdrawHome'] = withdrawHome;
    await renderSetup(<CaregiverSetupScreen />, 'rejected');

    fireEvent.press(await screen.findByText('Seguir solo con paseos'));
    fireEvent.press(await screen.findByText('Quitar mi hogar'));

    await waitFor(() => expect(withdrawHome).toHaveBeenCalled());
  });

  test('asks for new photos after a change of address', async () => {
    await renderSetup(<CaregiverSetupScreen />, 'approved', {
      profile: { home: null },
      verification: { status: 'pending', previousHome: { address: 'Uxmal 350', photoUrls: [] } },
    });

    expect(await screen.findByText(/^Si te mudaste/)).toBeTruthy();
  });
});

test('a bio that fails to save stays in its field', async () => {
  backend.actions['caregivers.saveBio'] = () => Promise.reject(new AppError('offline'));
  await renderSetup(<AboutStepScreen />, 'new');

  fireEvent.changeText(await screen.findByLabelText('Tu presentación'), 'Crecí con perros.');
  pressSave();

  expect(await screen.findByText('Necesitas conexión a internet para esto.')).toBeTruthy();
  expect(screen.getByDisplayValue('Crecí con perros.')).toBeTruthy();
});

test.each([
  ['new', 'Agrega las dos fotos para guardar.'],
  ['approved', 'Identidad verificada'],
])('the identity step of a %s caregiver says %j', async (stage, expectedText) => {
  await renderSetup(<IdentityStepScreen />, stage);

  expect(await screen.findByText(expectedText)).toBeTruthy();
});

test('an empty home form shows an error beside the photos and each choice', async () => {
  await renderSetup(<HomeStepScreen />, 'new');

  pressSave();

  expect(await screen.findByText('Agrega al menos 3.')).toBeTruthy();
  expect(screen.getAllByText('Este dato es obligatorio.')).toHaveLength(3);
});

test('a signed pledge shows its date', async () => {
  await renderSetup(<PledgeStepScreen />, 'draft');

  expect(await screen.findByText('Compromiso firmado el 15 de enero de 2026')).toBeTruthy();
});

describe('the services editor', () => {
  test('shows what the owner pays for a typed rate', async () => {
    await renderSetup(<ServicesStepScreen />, 'draft');

    fireEvent.changeText(screen.getByLabelText('Hospedaje, perro chico'), '$1,200');

    expect(await screen.findByText('$1,320')).toBeTruthy();
  });

  test('requires a rate for every size', async () => {
    await renderSetup(<ServicesStepScreen />, 'draft');

    fireEvent.changeText(screen.getByLabelText('Paseo, perro grande'), '');
    pressSave();

    expect(await screen.findByText('Este dato es obligatorio.')).toBeTruthy();
  });

  test('sends parsed rates and areas, and ignores the text of a service that is off', async () => {
    const saveServices = jest.fn(() => new Promise(() => {}));
    backend.actions['caregivers.saveServices'] = saveServices;
    await renderSetup(<ServicesStepScreen />, 'draft');

    fireEvent.changeText(screen.getByLabelText('Hospedaje, perro chico'), 'no sé');
    fireEvent.press(screen.getByRole('switch', { name: 'Hospedaje' }));
    fireEvent.changeText(screen.getByLabelText('Paseo, perro chico'), '350,50');
    fireEvent.press(screen.getByRole('button', { name: 'Elegir zonas' }));
    fireEvent.changeText(screen.getByLabelText('Buscar alcaldía o municipio'), 'COYOACAN');
    fireEvent.press(screen.getByRole('checkbox'));
    fireEvent.press(screen.getByRole('button', { name: 'Listo (2 zonas)' }));
    pressSave();

    await waitFor(() => expect(saveServices).toHaveBeenCalled());
    expect(saveServices.mock.calls[0][0]).toMatchObject({
      rates: {
        boarding: null,
        daycare: null,
        walk: { small: 350_50, medium: 110_00, large: 120_00 },
      },
      walkAreas: ['09014', '09003'],
    });
  });
});

describe('the preview', () => {
  test('shows a draft home and its rates, with no verified badge', async () => {
    await renderSetup(<PreviewScreen />, 'draft');

    expect(await screen.findByText('Jardín')).toBeTruthy();
    expect(screen.getByText('$550')).toBeTruthy();
    expect(screen.queryByText('Identidad verificada')).toBeNull();
  });

  test('says of an approved home that nobody visited it', async () => {
    await renderSetup(<PreviewScreen />, 'approved');

    expect(await screen.findByText(/No visitamos el domicilio/)).toBeTruthy();
  });

  test('loads the next page of reviews on request', async () => {
    backend.actions['caregivers.listReviews'] = ({ cursor }) => {
      const authorName = cursor ? 'Beto R.' : 'Ana L.';
      return {
        items: [{ id: authorName, authorName, service: 'walk', stars: 5, createdAt: 0 }],
        nextCursor: cursor ? null : { instant: 0, id: authorName },
      };
    };
    const profile = { ratingAvg: 5, ratingCount: 2, ratingDistribution: [0, 0, 0, 0, 2] };
    await renderSetup(<PreviewScreen />, 'approved', { profile });

    fireEvent.press(await screen.findByText('Ver más reseñas'));

    expect(await screen.findByText('Beto R.')).toBeTruthy();
    expect(screen.getByText('Ana L.')).toBeTruthy();
  });
});

test('saving one rate keeps a change that another device made to the others', async () => {
  const saveServices = jest.fn(() => new Promise(() => {}));
  backend.actions['caregivers.saveServices'] = saveServices;
  await renderSetup(<ServicesStepScreen />, 'approved');
  fireEvent.changeText(screen.getAllByLabelText(/chico/i)[0], '410');

  const ratesPath = `rates/${TEST_CAREGIVER_USER.id}`;
  const boarding = { small: 700_00, medium: 800_00, large: 900_00 };
  backend.documents[ratesPath] = { ...backend.documents[ratesPath], boarding };
  await emitSnapshots();
  pressSave();

  await waitFor(() => expect(saveServices).toHaveBeenCalled());
  expect(saveServices.mock.calls[0][0].rates.boarding).toEqual({ ...boarding, small: 410_00 });
});
