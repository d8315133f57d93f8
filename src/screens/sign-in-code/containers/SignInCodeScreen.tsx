import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { parseSignInCode } from '../../../../domain/signInCode';
import { TextField } from '../../../components/form/TextField';
import { SupportButton } from '../../../components/SupportButton';
import { Button } from '../../../components/ui/Button';
import { Page } from '../../../components/ui/Page';
import { describeError } from '../../../i18n/errors';
import { signInText } from '../../../i18n/signIn';
import type { SignedOutNavigationProp } from '../../../navigation/routes/signedOut';
import type { CodeRequest } from '../../../store/account/signIn';
import { useAppSelector } from '../../../store/hooks';
import { CodeDestination } from '../components/CodeDestination';
import { ResendCodeButton } from './ResendCodeButton';
import { useCodeSignIn } from './useCodeSignIn';

const text = signInText.code;
const CODE_INPUT_STYLE = { fontSize: 28, letterSpacing: 8, textAlign: 'center' } as const;

function CodeForm({ request }: { request: CodeRequest }) {
  const [typedCode, setTypedCode] = useState('');
  const signIn = useCodeSignIn(request.address);
  const isSigningIn = signIn.isPending || signIn.isSuccess;

  function submitCode(code: string) {
    if (!isSigningIn) signIn.mutate(code);
  }

  function changeCode(input: string) {
    if (isSigningIn) return;
    const completeCode = parseSignInCode(input);
    setTypedCode(completeCode ?? input);
    if (!completeCode) signIn.reset();
    else if (completeCode !== typedCode) submitCode(completeCode);
  }

  return (
    <Page
      title={text.title}
      footer={
        <Button label={text.submit} isLoading={isSigningIn} onPress={() => submitCode(typedCode)} />
      }
    >
      <CodeDestination request={request} />
      <TextField
        label={text.label}
        hint={text.hints[request.channel]}
        error={signIn.error ? describeError(signIn.error) : undefined}
        value={typedCode}
        onChangeText={changeCode}
        onSubmitEditing={() => submitCode(typedCode)}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        style={CODE_INPUT_STYLE}
      />
      <ResendCodeButton request={request} onResent={() => changeCode('')} />
      <SupportButton variant="text" />
    </Page>
  );
}

export function SignInCodeScreen() {
  const navigation = useNavigation<SignedOutNavigationProp>();
  const request = useAppSelector((state) => state.signIn.codeRequest);

  // The URL can be opened with no code requested.
  useEffect(() => {
    if (!request) navigation.popTo('Welcome');
  }, [request, navigation]);

  return request && <CodeForm request={request} />;
}
