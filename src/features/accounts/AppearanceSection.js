import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGES } from '../../../functions/domain/accounts.js';
import { ListRow, OptionSheet, RowGroup, Section } from '../../components/index.js';
import { updatePreferences, usePreferences } from '../../services/preferences.js';

const THEMES = ['system', 'light', 'dark'];

function PreferenceRow({ name, title, options, ...rowProps }) {
  const value = usePreferences((preferences) => preferences[name]);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        {...rowProps}
        title={title}
        subtitle={options.find((option) => option.value === value).label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        options={options}
        value={value}
        onChange={(nextValue) => updatePreferences({ [name]: nextValue })}
      />
    </>
  );
}

export function AppearanceSection() {
  const { t } = useTranslation();
  const themeOptions = THEMES.map((theme) => ({ value: theme, label: t(`accounts.themes.${theme}`) }));
  const languageOptions = LANGUAGES.map((language) => ({ value: language, label: t(`languages.${language}`) }));

  return (
    <Section title={t('accounts.appearance')}>
      <RowGroup>
        <PreferenceRow
          name="theme"
          icon="theme-light-dark"
          tone="highlight"
          title={t('accounts.theme')}
          options={themeOptions}
        />
        <PreferenceRow
          name="language"
          icon="translate"
          tone="info"
          title={t('accounts.language')}
          options={languageOptions}
        />
      </RowGroup>
    </Section>
  );
}
