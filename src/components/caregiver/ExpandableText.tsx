import { useState } from 'react';
import { View } from 'react-native';

import { caregiverProfileText } from '../../i18n/caregiverProfile';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';

const COLLAPSED_LINE_COUNT = 5;
/** A longer text fills more than `COLLAPSED_LINE_COUNT` lines, even in a wide window. */
const MAX_UNCOLLAPSED_LENGTH = 450;

export function ExpandableText({ text, variant }: { text: string; variant: 'body' | 'small' }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = text.length > MAX_UNCOLLAPSED_LENGTH;
  return (
    <View>
      <AppText
        variant={variant}
        numberOfLines={isCollapsible && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
      >
        {text}
      </AppText>
      {isCollapsible && (
        <Button
          variant="text"
          size="compact"
          label={isExpanded ? caregiverProfileText.collapse : caregiverProfileText.expand}
          onPress={() => setIsExpanded(!isExpanded)}
          className="-mb-2 -ml-3 self-start"
        />
      )}
    </View>
  );
}
