import { useSearchLocation } from '../../hooks/search/useSearchLocation';
import { SearchLocationSheet } from '../places/SearchLocationSheet';

/** Saves the chosen place as the search's location, and closes. */
export function LocationPickerSheet({ onClose }: { onClose: () => void }) {
  const { selectLocation } = useSearchLocation();
  return (
    <SearchLocationSheet
      onClose={onClose}
      onSelect={(location) => {
        selectLocation(location);
        onClose();
      }}
    />
  );
}
