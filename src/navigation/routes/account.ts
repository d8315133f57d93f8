import { DogsScreen } from '../../screens/dogs/containers/DogsScreen';
import { NewDogScreen } from '../../screens/dog-editor/containers/NewDogScreen';
import { EditProfileScreen } from '../../screens/edit-profile/containers/EditProfileScreen';

export const accountRoutes = {
  Dogs: { screen: DogsScreen, linking: 'perros', options: { title: 'Mis perros' } },
  NewDog: { screen: NewDogScreen, linking: 'perros/nuevo', options: { title: 'Agregar perro' } },
  EditProfile: {
    screen: EditProfileScreen,
    linking: 'perfil/editar',
    options: { title: 'Editar perfil' },
  },
};
