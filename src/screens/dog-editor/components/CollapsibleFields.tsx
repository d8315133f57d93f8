import { useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { RowLabel } from '../../../components/form/RowLabel';
import { Card } from '../../../components/ui/Card';
import { Icon, type IconName } from '../../../components/ui/Icon';
import { Touchable } from '../../../components/ui/Touchable';

interface CollapsibleFieldsProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  subtitle: string;
  isInitiallyExpanded: boolean;
  /** Expands the card, so that an error is never hidden. */
  hasError: boolean;
}

export function CollapsibleFields({
  icon,
  title,
  subtitle,
  isInitiallyExpanded,
  hasError,
  children,
}: CollapsibleFieldsProps) {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  if (hasError && !isExpanded) setIsExpanded(true);

  return (
    <Card className="gap-4">
      <Touchable
        aria-label={`${title}. ${subtitle}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="-m-4 flex-row items-center gap-3 p-4"
      >
        <Icon name={icon} size={22} color="brand" />
        <RowLabel label={title} hint={subtitle} />
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
      </Touchable>
      {isExpanded && <View className="gap-4">{children}</View>}
    </Card>
  );
}
