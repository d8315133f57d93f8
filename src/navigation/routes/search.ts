import { compareText } from '../../i18n/compare';
import { CompareScreen } from '../../screens/compare/containers/CompareScreen';

export const searchRoutes = {
  Compare: {
    screen: CompareScreen,
    linking: {
      path: 'comparar/:caregiverIds',
      parse: { caregiverIds: (segment: string) => segment.split(',') },
      stringify: { caregiverIds: (caregiverIds: string[]) => caregiverIds.join(',') },
    },
    options: { title: compareText.title },
  },
};
