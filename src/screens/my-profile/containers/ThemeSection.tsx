import { PillGroup, type Option } from '../../../components/ui/Pill';
import { Section } from '../../../components/ui/Section';
import { accountText } from '../../../i18n/account';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { themeSelected, type ThemePreference } from '../../../store/settings';

const { themeTitle, themes } = accountText.profile;

const THEME_OPTIONS: Option<ThemePreference>[] = [
  { value: 'system', label: themes.system },
  { value: 'light', label: themes.light },
  { value: 'dark', label: themes.dark },
];

export function ThemeSection() {
  const dispatch = useAppDispatch();
  const theme = useAppSelector((state) => state.settings.theme);
  return (
    <Section title={themeTitle}>
      <PillGroup
        label={themeTitle}
        options={THEME_OPTIONS}
        value={theme}
        onChange={(preference) => dispatch(themeSelected(preference))}
      />
    </Section>
  );
}
