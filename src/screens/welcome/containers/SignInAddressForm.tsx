import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import type { Capabilities } from '../../../../domain/contract/accounts';
import { TextField } from '../../../components/form/TextField';
import { Button } from '../../../components/ui/Button';
import { useActionMutation } from '../../../hooks/useActionMutation';
import { describeError } from '../../../i18n/errors';
import { signInText } from '../../../i18n/signIn';
import type { SignedOutNavigationProp } from '../../../navigation/routes/signedOut';
import { codeRequested } from '../../../store/account/signIn';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';

/** Offers e-mail until the capabilities load, so that a slow server does not delay typing. */
function getAddressKind(capabilities?: Capabilities): keyof typeof signInText.addressLabels {
  if (!capabilities?.sms) return 'email';
  return capabilities.email ? 'any' : 'sms';
}

export function SignInAddressForm({ capabilities }: { capabilities?: Capabilities }) {
  const navigation = useNavigation<SignedOutNavigationProp>();
  const dispatch = useAppDispatch();
  const codeRequest = useAppSelector((state) => state.signIn.codeRequest);
  const [address, setAddress] = useState(codeRequest?.address ?? '');
  const [errorMessage, setErrorMessage] = useState<string>();

  const requestCode = useActionMutation('accounts.requestCode', {
    onSuccess(request) {
      dispatch(codeRequested(request));
      navigation.navigate('SignInCode');
    },
    onError: (error) => setErrorMessage(describeError(error)),
  });

  const addressKind = getAddressKind(capabilities);
  const label = signInText.addressLabels[addressKind];
  const inputType = addressKind === 'sms' ? 'tel' : 'email';
  const isUnavailable = capabilities && !capabilities.email && !capabilities.sms;

  function changeAddress(text: string) {
    setAddress(text);
    setErrorMessage(undefined);
  }

  function submitAddress() {
    if (requestCode.isPending) return;
    if (!address.trim()) return setErrorMessage(signInText.addressRequired(label));
    setErrorMessage(undefined);
    requestCode.mutate({ address });
  }

  return (
    <>
      <TextField
        label={label}
        hint={signInText.addressHint}
        error={errorMessage}
        value={address}
        onChangeText={changeAddress}
        onSubmitEditing={submitAddress}
        inputMode={inputType}
        autoComplete={inputType}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      <View>
        <Button
          label={signInText.sendCode}
          isLoading={requestCode.isPending}
          disabledReason={isUnavailable ? signInText.signInUnavailable : null}
          onPress={submitAddress}
        />
        {codeRequest && (
          <Button
            variant="text"
            size="compact"
            label={signInText.enterExistingCode}
            onPress={() => navigation.navigate('SignInCode')}
          />
        )}
      </View>
    </>
  );
}
