import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { commonText } from '../../i18n/common';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface TitleBarProps {
  title: string;
  subtitle?: string;
  /** Sits before the title, such as a thumbnail. */
  leading?: ReactNode;
  /** Icon buttons with `variant="header"`. */
  actions?: ReactNode;
  showBack: boolean;
}

export function TitleBar({ title, subtitle, leading, actions, showBack }: TitleBarProps) {
  const navigation = useNavigation();
  return (
    <View className="min-h-11 flex-row items-center gap-3">
      {showBack && (
        <IconButton
          variant="header"
          icon="arrow-back"
          label={commonText.back}
          onPress={navigation.goBack}
        />
      )}
      {leading}
      <View className="flex-1">
        <AppText
          role="heading"
          variant={showBack ? 'heading' : 'title'}
          color="on-header"
          numberOfLines={1}
        >
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="small" color="on-header" numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
      </View>
      <View className="flex-row gap-2">{actions}</View>
    </View>
  );
}
