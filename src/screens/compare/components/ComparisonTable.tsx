import { View } from 'react-native';

import { AppText, getWordFitProps } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';
import { compareText } from '../../../i18n/compare';
import type { ComparisonCell, ComparisonRow } from './comparisonRows';

const MAX_DETAIL_LINES = 7;

function Cell({ rowLabel, cell }: { rowLabel: string; cell: ComparisonCell }) {
  const { displayName, value, detail, isBest } = cell;
  const description = [value, detail, isBest && compareText.best].filter(Boolean).join(', ');
  return (
    <View
      accessible
      role="group"
      aria-label={`${rowLabel}, ${displayName}: ${description}`}
      className={`flex-1 items-center rounded-xl border px-1 py-2.5 ${isBest ? 'border-brand bg-brand-tint' : 'border-border bg-card'}`}
    >
      <AppText
        variant="smallStrong"
        color={isBest ? 'brand' : 'primary'}
        {...getWordFitProps(value)}
        className="w-full text-center"
      >
        {value}
      </AppText>
      {Boolean(detail) && (
        <AppText
          variant="detail"
          color="secondary"
          numberOfLines={MAX_DETAIL_LINES}
          className="w-full px-0.5 text-center"
        >
          {detail}
        </AppText>
      )}
      {isBest && (
        <View className="absolute -right-1 -top-2 h-[18px] w-[18px] items-center justify-center rounded-full bg-brand">
          <Icon name="checkmark" size={13} color="on-brand" />
        </View>
      )}
    </View>
  );
}

export function ComparisonTable({ rows }: { rows: ComparisonRow[] }) {
  return (
    <View className="gap-4">
      {rows.map(({ icon, label, cells }) => (
        <View key={label} className="gap-2">
          <View className="flex-row items-center gap-1.5">
            <Icon name={icon} size={14} />
            <AppText
              role="heading"
              aria-level={2}
              variant="detailStrong"
              color="secondary"
              className="shrink"
            >
              {label}
            </AppText>
          </View>
          <View className="flex-row gap-2">
            {cells.map((cell) => (
              <Cell key={cell.caregiverId} rowLabel={label} cell={cell} />
            ))}
          </View>
        </View>
      ))}
      <View className="flex-row items-center justify-center gap-1.5">
        <Icon name="checkmark-circle" size={16} color="brand" />
        <AppText variant="detail" color="secondary" className="shrink">
          {compareText.legend}
        </AppText>
      </View>
    </View>
  );
}
