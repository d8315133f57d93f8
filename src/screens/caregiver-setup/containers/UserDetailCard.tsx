import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { Fact } from '../../../components/caregiver/FactGrid';
import { Card } from '../../../components/ui/Card';
import { FactRow } from '../../../components/ui/FactRow';
import { IconButton } from '../../../components/ui/IconButton';
import { setupText } from '../../../i18n/caregiverSetup';

/** A detail of the account that is reviewed with this step, and the way to correct it. */
export function UserDetailCard(fact: Fact) {
  const navigation = useNavigation();
  return (
    <Card className="flex-row items-center gap-2">
      <View className="flex-1">
        <FactRow {...fact} />
      </View>
      <IconButton
        icon="create-outline"
        color="brand"
        label={setupText.editDetails}
        onPress={() => navigation.navigate('EditProfile')}
      />
    </Card>
  );
}
