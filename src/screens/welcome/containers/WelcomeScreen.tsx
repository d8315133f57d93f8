import { View } from 'react-native';

import { RoleChoiceField } from '../../../components/account/RoleChoiceField';
import { SupportButton } from '../../../components/SupportButton';
import { Button } from '../../../components/ui/Button';
import { ErrorNotice } from '../../../components/ui/Notice';
import { useCapabilities } from '../../../hooks/useCapabilities';
import { commonText } from '../../../i18n/common';
import { UnavailableFeaturesNotice } from '../components/UnavailableFeaturesNotice';
import { WelcomeFrame } from '../components/WelcomeFrame';
import { LegalLinks } from './LegalLinks';
import { SignInAddressForm } from './SignInAddressForm';

export function WelcomeScreen() {
  const { data: capabilities, error, retry } = useCapabilities();

  return (
    <WelcomeFrame>
      <ErrorNotice error={error}>
        <Button variant="secondary" size="compact" label={commonText.retry} onPress={retry} />
      </ErrorNotice>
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
