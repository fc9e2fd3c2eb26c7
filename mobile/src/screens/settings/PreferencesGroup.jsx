import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import OptionSheet from '../../components/OptionSheet';
import { useLanguage } from '../../context/LanguageContext';
import { useTheme } from '../../context/ThemeContext';
import SettingsGroup from './SettingsGroup';

export default function PreferencesGroup() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { themeSetting, setThemeSetting } = useTheme();
  const { languageSetting, setLanguageSetting } = useLanguage();
  const themes = [
    { value: 'system', icon: 'smartphone', label: t('settings.system') },
    { value: 'light', icon: 'sun', label: t('settings.light') },
    { value: 'dark', icon: 'moon', label: t('settings.dark') },
  ];
  // Language names are not translated, so that each is readable whichever language is active.
  const languages = [
    { value: 'system', label: t('settings.system') },
    { value: 'en', label: 'English' },
    { value: 'ja', label: '日本語' },
  ];

  return (
    <SettingsGroup title={t('settings.preferences')}>
      <OptionRow
        icon="moon"
        label={t('settings.theme')}
        options={themes}
        value={themeSetting}
        onChange={setThemeSetting}
      />
      <OptionRow
        icon="globe"
        label={t('settings.language')}
        options={languages}
        value={languageSetting}
        onChange={setLanguageSetting}
      />
      <ListRow
        icon="hard-drive"
        label={t('savedEvents.title')}
        onPress={() => navigation.navigate('SavedEvents')}
      />
    </SettingsGroup>
  );
}

function OptionRow({ icon, label, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  return (
    <>
      <ListRow
        icon={icon}
        label={label}
        value={selectedOption?.label}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        title={label}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
