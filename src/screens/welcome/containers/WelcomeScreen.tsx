import { View } from 'react-native';

import { RoleChoiceField } from '../../../components/account/RoleChoiceField';
import { SupportButton } from '../../../components/SupportButton';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { useCapabilities } from '../../../hooks/useCapabilities';
import { commonText } from '../../../i18n/common';
import { signInText } from '../../../i18n/signIn';
import { UnavailableFeaturesNotice } from '../components/UnavailableFeaturesNotice';
import { WelcomeFrame } from '../components/WelcomeFrame';
import { LegalLinks } from './LegalLinks';
import { SignInAddressForm } from './SignInAddressForm';

export function WelcomeScreen() {
  const { data: capabilities, error, retry } = useCapabilities();

  return (
    <WelcomeFrame>
      {error && (
        <Notice tone="warning" icon="cloud-offline" text={signInText.connectionRequired}>
          <Button variant="secondary" size="compact" label={commonText.retry} onPress={retry} />
        </Notice>
      )}
      {capabilities && <UnavailableFeaturesNotice capabilities={capabilities} />}
      <RoleChoiceField />
      <SignInAddressForm capabilities={capabilities} />
      <View>
        <LegalLinks />
        <SupportButton variant="text" />
      </View>
    </WelcomeFrame>
  );
}
