import { Page } from '../../../components/ui/Page';

export function NewDogScreen() {
  return <Page title="Agregar perro" />;
}
