import { describe, expect, it, jest } from '@jest/globals';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import { AppError } from '../../../domain/errors';
import { ProfileSetupScreen } from '../../../src/screens/profile-setup/containers/ProfileSetupScreen';
import { SignInCodeScreen } from '../../../src/screens/sign-in-code/containers/SignInCodeScreen';
import { WelcomeScreen } from '../../../src/screens/welcome/containers/WelcomeScreen';
import { signInWithToken } from '../../../src/services/auth';
import { getConfiguration, setConfiguration } from '../../../src/services/configuration';
import { codeRequested } from '../../../src/store/account/signIn';
import { useAppSelector } from '../../../src/store/hooks';
import { backend } from '../backend';
import { renderInApp, TEST_USER } from '../render';

jest.mock('../../../src/services/auth');
jest.mock('expo-linking', () => ({ openURL: jest.fn(), getLinkingURL: () => null }));

const ALL_CAPABILITIES = {
  email: true,
  sms: true,
  payments: true,
  media: true,
  notifications: true,
};

function renderWelcome(capabilities = {}) {
  backend.actions['accounts.getCapabilities'] = () => ({ ...ALL_CAPABILITIES, ...capabilities });
  return renderInApp(<WelcomeScreen />);
}

function RequestedCodeScreen() {
  return useAppSelector((state) => state.signIn.codeRequest) && <SignInCodeScreen />;
}

async function renderCodeScreen(resendAt: number) {
  const { store } = await renderInApp(<RequestedCodeScreen />);
  const request = { address: 'ana@example.com', channel: 'email', resendAt } as const;
  await act(async () => store.dispatch(codeRequested(request)));
}

describe('Welcome', () => {
  it('asks for a phone when the server can only send SMS', async () => {
    await renderWelcome({ email: false });
    expect(await screen.findByLabelText('Celular')).toHaveProp('inputMode', 'tel');
  });

  it('names the features that have no adapter', async () => {
    setConfiguration({ ...getConfiguration(), mediaStore: null, notifier: null });
    await renderWelcome({ payments: false });
    expect(await screen.findByText(/pagos, fotos y notificaciones/)).toBeVisible();
  });

  it('disables sign-in when the server can send no code', async () => {
    await renderWelcome({ email: false, sms: false });
    await screen.findByText('Por ahora no podemos enviar códigos.');
    expect(screen.getByRole('button', { name: 'Enviar código' })).toBeDisabled();
  });

  it('keeps the typed address after a refusal', async () => {
    backend.actions['accounts.requestCode'] = () => Promise.reject(new AppError('codeSendFailed'));
    await renderWelcome();
    fireEvent.changeText(await screen.findByLabelText('Correo o celular'), 'ana@example.com');
    await userEvent.press(screen.getByRole('button', { name: 'Enviar código' }));

    expect(await screen.findByText(/No pudimos enviar el código/)).toBeVisible();
    expect(screen.getByLabelText('Correo o celular')).toHaveDisplayValue('ana@example.com');
  });

  it('says that it needs a connection as soon as that drops', async () => {
    await renderWelcome();
    act(() => onlineManager.setOnline(false));
    expect(screen.getByText(/No hay conexión con Apapacho/)).toBeVisible();
  });

  it('opens the privacy notice', async () => {
    await renderWelcome();
    await userEvent.press(screen.getByRole('link', { name: 'Aviso de privacidad' }));
    expect(Linking.openURL).toHaveBeenCalledWith(getConfiguration().privacyUrl);
  });
});

describe('the code screen', () => {
  it('signs in when a whole message is pasted', async () => {
    backend.actions['accounts.verifyCode'] = ({ code }) => ({ customToken: `token-${code}` });
    await renderCodeScreen(0);
    fireEvent.changeText(screen.getByLabelText('Código de 6 dígitos'), 'Tu código es 123 456.');
    await waitFor(() => expect(signInWithToken).toHaveBeenCalledWith('token-123456'));
  });

  it('restarts the countdown after a resend', async () => {
    backend.actions['accounts.requestCode'] = ({ address }) => ({
      address,
      channel: 'email',
      resendAt: Date.now() + 30_000,
    });
    await renderCodeScreen(0);
    await userEvent.press(screen.getByRole('button', { name: 'Enviar otro código' }));

    await screen.findByText(/Podrás pedir otro en \d+ s/);
    expect(screen.getByRole('button', { name: 'Enviar otro código' })).toBeDisabled();
  });
});

describe('profile setup', () => {
  it('shows each error beside its field', async () => {
    await renderInApp(<ProfileSetupScreen />);
    fireEvent.changeText(screen.getByLabelText('Teléfono'), '55 1234');
    await userEvent.press(screen.getByRole('button', { name: 'Crear perfil' }));

    expect(await screen.findByText(/Escribe los 10 dígitos/)).toBeVisible();
    expect(screen.getAllByText('Este dato es obligatorio.')).toHaveLength(2);
  });

  it('prefills the phone that received the sign-in code', async () => {
    backend.documents[`accounts/${TEST_USER.id}`] = { channel: 'sms', address: '+525512345678' };
    await renderInApp(<ProfileSetupScreen />);
    expect(screen.getByLabelText('Teléfono')).toHaveDisplayValue('55 1234 5678');
  });

  it('offers no upload without a MediaStore', async () => {
    setConfiguration({ ...getConfiguration(), mediaStore: null });
    await renderInApp(<ProfileSetupScreen />);
    expect(await screen.findByText('Subir fotos no está disponible por ahora.')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Elegir foto' })).toBeNull();
  });
});
