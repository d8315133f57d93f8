import { accountText } from '../../i18n/account';
import { dogsText } from '../../i18n/dogs';
import { CreditsScreen } from '../../screens/credits/containers/CreditsScreen';
import { DeleteAccountScreen } from '../../screens/delete-account/containers/DeleteAccountScreen';
import { EditDogScreen } from '../../screens/dog-editor/containers/EditDogScreen';
import { NewDogScreen } from '../../screens/dog-editor/containers/NewDogScreen';
import { DogsScreen } from '../../screens/dogs/containers/DogsScreen';
import { EditProfileScreen } from '../../screens/edit-profile/containers/EditProfileScreen';

export const accountRoutes = {
  Dogs: { screen: DogsScreen, linking: 'perros', options: { title: dogsText.listTitle } },
  NewDog: { screen: NewDogScreen, linking: 'perros/nuevo', options: { title: dogsText.add } },
  EditDog: {
    screen: EditDogScreen,
    linking: 'perro/:dogId',
    options: { title: dogsText.editTitle },
  },
  EditProfile: {
    screen: EditProfileScreen,
    linking: 'perfil/editar',
    options: { title: accountText.edit.title },
  },
  DeleteAccount: {
    screen: DeleteAccountScreen,
    linking: 'perfil/eliminar',
    options: { title: accountText.deletion.title },
  },
  Credits: {
    screen: CreditsScreen,
    linking: 'creditos',
    options: { title: accountText.creditsTitle },
  },
};
