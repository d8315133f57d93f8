import { useState } from 'react';
import { View } from 'react-native';

import {
  BOROUGH_IDS,
  getBoroughName,
  isAlcaldia,
  type BoroughId,
} from '../../../../domain/boroughs';
import { foldText } from '../../../../domain/text';
import { TextField } from '../../../components/form/TextField';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Pill } from '../../../components/ui/Pill';
import { Section } from '../../../components/ui/Section';
import { Sheet } from '../../../components/ui/Sheet';
import { walkAreasText as text } from '../../../i18n/caregiverServices';

const SORTED_BOROUGH_IDS = [...BOROUGH_IDS].sort((first, second) =>
  getBoroughName(first).localeCompare(getBoroughName(second), 'es'),
);

interface WalkAreasSheetProps {
  value: BoroughId[];
  onChange: (boroughIds: BoroughId[]) => void;
  onClose: () => void;
}

export function WalkAreasSheet({ value, onChange, onClose }: WalkAreasSheetProps) {
  const [query, setQuery] = useState('');
  const queryWords = foldText(query).split(' ');
  const matchingIds = SORTED_BOROUGH_IDS.filter((id) =>
    queryWords.every((word) => foldText(getBoroughName(id)).includes(word)),
  );
  const groups = [
    { title: text.alcaldias, ids: matchingIds.filter(isAlcaldia) },
    { title: text.municipalities, ids: matchingIds.filter((id) => !isAlcaldia(id)) },
  ].filter(({ ids }) => ids.length > 0);

  function toggleBorough(boroughId: BoroughId) {
    const isSelected = value.includes(boroughId);
    onChange(isSelected ? value.filter((id) => id !== boroughId) : [...value, boroughId]);
  }

  return (
    <Sheet
      isFullHeight
      title={text.title}
      onClose={onClose}
      footer={<Button label={text.done(value.length)} onPress={onClose} />}
    >
      <TextField label={text.search} value={query} onChangeText={setQuery} autoCorrect={false} />
      {groups.length === 0 && <AppText color="secondary">{text.noMatches}</AppText>}
      {groups.map(({ title, ids }) => (
        <Section key={title} title={title}>
          <View className="flex-row flex-wrap gap-2">
            {ids.map((id) => (
              <Pill
                key={id}
                role="checkbox"
                label={getBoroughName(id)}
                isSelected={value.includes(id)}
                onPress={() => toggleBorough(id)}
              />
            ))}
          </View>
        </Section>
      ))}
    </Sheet>
  );
}
