import { useNavigation } from '@react-navigation/native';

import { getErrorCode } from '../../../../domain/errors';
import { OutsideAreaState } from '../../../components/search/OutsideAreaState';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { ResourceView } from '../../../components/ui/ResourceView';
import { Section } from '../../../components/ui/Section';
import { useRefetchOnFocus } from '../../../hooks/search/useRefetchOnFocus';
import { useSearchLocation } from '../../../hooks/search/useSearchLocation';
import { useActionQuery } from '../../../hooks/useActionQuery';
import { ownerHomeText } from '../../../i18n/ownerHome';
import { searchText } from '../../../i18n/search';
import { CarouselSkeleton } from '../components/CarouselSkeleton';
import { PreviewCarousel } from './PreviewCarousel';

const ACTION = 'search.listNearby';
const text = ownerHomeText.nearby;

export function NearbySection({ onEditLocation }: { onEditLocation: () => void }) {
  const navigation = useNavigation();
  const { location, isHome } = useSearchLocation();
  const { lat, lng } = location;
  const nearby = useActionQuery(ACTION, { location: { lat, lng } }, { persist: true });
  useRefetchOnFocus(ACTION);

  if (getErrorCode(nearby.error) === 'outsideServiceArea') {
    return <OutsideAreaState onEditLocation={onEditLocation} />;
  }

  const showAllButton = (
    <Button
      variant="text"
      size="compact"
      label={text.showAll}
      onPress={() => navigation.navigate('Tabs', { screen: 'Search' })}
      className="-my-2 -mr-3"
    />
  );

  return (
    <Section
      title={isHome ? text.title : text.titleElsewhere}
      action={nearby.data?.length ? showAllButton : null}
    >
      <ResourceView resource={nearby} skeleton={<CarouselSkeleton />}>
        {(previews) =>
          previews.length > 0 ? (
            <PreviewCarousel previews={previews} />
          ) : (
            <EmptyState icon="home" title={text.emptyTitle} text={text.emptyText}>
              <Button
                variant="secondary"
                label={searchText.empty.changeLocation}
                onPress={onEditLocation}
              />
            </EmptyState>
          )
        }
      </ResourceView>
    </Section>
  );
}
