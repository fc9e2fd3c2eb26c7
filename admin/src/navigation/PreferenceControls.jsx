import { GlobeIcon, SunMoonIcon } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import FilterSelect from '../components/FilterSelect';
import { usePreferences } from '../context/PreferencesContext';
import { LANGUAGE_NAMES } from '../locales';

const THEMES = ['system', 'light', 'dark'];

export default function PreferenceControls() {
  const { t } = useTranslation();
  const { theme, setTheme, language, setLanguage } = usePreferences();
  return (
    <div className="grid grid-cols-2 gap-2">
      <FilterSelect
        label={t('preferences.language')}
        icon={GlobeIcon}
        values={Object.keys(LANGUAGE_NAMES)}
        getLabel={(code) => LANGUAGE_NAMES[code]}
        value={language}
        onChange={setLanguage}
      />
      <FilterSelect
        label={t('preferences.theme')}
        icon={SunMoonIcon}
        values={THEMES}
        getLabel={(name) => t(`preferences.themes.${name}`)}
        value={theme}
        onChange={setTheme}
      />
    </div>
  );
}
