import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { ADDRESSES } from '../../../dev/factories/addresses';
import { AppError } from '../../../domain/errors';
import { buildNewCaregiver } from '../../../domain/newCaregiver';
import { useSessionCleanup } from '../../../src/hooks/account/useSessionCleanup';
import { CreditsScreen } from '../../../src/screens/credits/containers/CreditsScreen';
import { DeleteAccountScreen } from '../../../src/screens/delete-account/containers/DeleteAccountScreen';
import { EditProfileScreen } from '../../../src/screens/edit-profile/containers/EditProfileScreen';
import { MyProfileScreen } from '../../../src/screens/my-profile/containers/MyProfileScreen';
import { signOutOfFirebase } from '../../../src/services/auth';
import { getConfiguration, setConfiguration } from '../../../src/services/configuration';
import { clearImageCaches } from '../../../src/services/imageCache';
import { countUnsentPoints, stopAndClearTracking } from '../../../src/services/tracking/signOut';
import { sessionEnded, sessionStarted } from '../../../src/store/session';
import { backend } from '../backend';
import { TEST_CAREGIVER_USER } from '../builders';
import { renderInApp, TEST_USER } from '../render';

jest.mock('../../../src/services/auth');
jest.mock('../../../src/services/imageCache', () => ({
  clearImageCaches: jest.fn(async () => {}),
}));
jest.mock('../../../src/services/tracking/signOut', () => ({
  countUnsentPoints: jest.fn(async () => 0),
  stopAndClearTracking: jest.fn(async () => {}),
}));

beforeEach(() => {
  jest.clearAllMocks();
});

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

it('saves the theme chosen in Perfil', async () => {
  const { store } = await renderInApp(<MyProfileScreen />);
  await userEvent.press(screen.getByRole('radio', { name: 'Oscuro' }));
  expect(store.getState().settings.theme).toBe('dark');
});

it('credits the sources of the place data', async () => {
  await renderInApp(<CreditsScreen />);
  expect(screen.getAllByText(/OpenStreetMap/)).not.toHaveLength(0);
});

it('asks a host before saving an address that pauses hosting', async () => {
  const user = TEST_CAREGIVER_USER;
  backend.documents[`caregiverProfiles/${user.id}`] = {
    ...buildNewCaregiver(user).profile,
    home: {},
  };
  backend.actions['accounts.updateProfile'] = jest.fn();
  await renderInApp(<EditProfileScreen />, { user });

  fireEvent(
    screen.getByRole('button', { name: /^Dirección de tu casa/ }),
    'change',
    ADDRESSES.coyoacan,
  );
  await pressButton('Guardar');
  expect(await screen.findByText('¿Cambiar tu dirección?')).toBeVisible();
  expect(backend.actions['accounts.updateProfile']).not.toHaveBeenCalled();
});

describe('signing out', () => {
  async function signOutWithNotifier(unregister) {
    setConfiguration({ ...getConfiguration(), notifier: { register: jest.fn(), unregister } });
    await renderInApp(<MyProfileScreen />);
    await pressButton('Cerrar sesión');
    await pressButton('Sí, cerrar sesión');
    await waitFor(() => expect(clearImageCaches).toHaveBeenCalled());
  }

  it('stops tracking and notifications before the session ends', async () => {
    const unregister = jest.fn(async () => {});
    await signOutWithNotifier(unregister);

    const getCallOrder = (mock) => mock.mock.invocationCallOrder[0];
    expect(getCallOrder(unregister)).toBeLessThan(getCallOrder(signOutOfFirebase));
    expect(getCallOrder(stopAndClearTracking)).toBeLessThan(getCallOrder(signOutOfFirebase));
  });

  it('succeeds when the Notifier fails', async () => {
    await signOutWithNotifier(() => Promise.reject(new Error('Notifier is unreachable')));
    expect(signOutOfFirebase).toHaveBeenCalled();
  });

  it('warns of unsent data before discarding it', async () => {
    jest.mocked(countUnsentPoints).mockResolvedValueOnce(3);
    await renderInApp(<MyProfileScreen />);
    await pressButton('Cerrar sesión');

    expect(await screen.findByText(/Falta enviar 3 puntos de ubicación/)).toBeVisible();
    expect(stopAndClearTracking).not.toHaveBeenCalled();
  });
});

describe('useSessionCleanup', () => {
  function SessionCleanup() {
    useSessionCleanup();
    return null;
  }

  async function unmountAfter(action) {
    const { store } = await renderInApp(<SessionCleanup />);
    await act(async () => store.dispatch(action));
    screen.unmount();
  }

  it('clears the device when Firebase ends the session', async () => {
    await unmountAfter(sessionEnded());
    expect(stopAndClearTracking).toHaveBeenCalled();
    expect(clearImageCaches).toHaveBeenCalled();
  });

  it('keeps unsent data when the app unmounts during a session', async () => {
    await unmountAfter(sessionStarted(TEST_USER.id));
    expect(stopAndClearTracking).not.toHaveBeenCalled();
  });
});

describe('deleting the account', () => {
  it('says why it must wait', async () => {
    backend.actions['accounts.listDeletionBlockers'] = () => ['unsettledPayment'];
    await renderInApp(<DeleteAccountScreen />);

    expect(await screen.findByText(/Tienes un reembolso o un pago en proceso/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Eliminar mi cuenta' })).toBeDisabled();
  });

  it('signs out if an earlier call has already deleted it', async () => {
    backend.actions['accounts.listDeletionBlockers'] = () => [];
    backend.actions['accounts.deleteAccount'] = () =>
      Promise.reject(new AppError('accountMissing'));
    await renderInApp(<DeleteAccountScreen />);
    await pressButton('Eliminar mi cuenta');
    await pressButton('Sí, eliminar para siempre');

    expect(await screen.findByText('Eliminamos tu cuenta.')).toBeVisible();
    expect(signOutOfFirebase).toHaveBeenCalled();
  });
});
