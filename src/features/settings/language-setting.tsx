import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { changeSettings } from '@/storage/change-settings';
import { ErrorNotice } from '@/ui/feedback/notice';
import { Select } from '@/ui/forms/select';
import { useSettings, useStorage } from '@/ui/hooks/stored';
import { useAction } from '@/ui/hooks/use-action';
import { LANGUAGE_NAMES, type Language } from '@/ui/translations/languages';
import { loadLanguage } from '@/ui/translations/load-language';
import { useLocale } from '@/ui/translations/use-locale';

const NAMED = Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({ value, label }));

export function LanguageSetting(): ReactNode {
  const { t } = useTranslation('settings');
  const storage = useStorage();
  const ofDevice = useLocale('system').language;
  const choose = useAction(async (language: string) => {
    // Loaded first, so that a language which cannot be fetched is reported and not saved.
    await loadLanguage(language === 'system' ? ofDevice : (language as Language));
    await changeSettings(storage, () => ({ language }));
  });
  return (
    <>
      <Select
        label={t('language.label')}
        options={[
          { value: 'system', label: t('language.system'), detail: LANGUAGE_NAMES[ofDevice] },
          ...NAMED,
        ]}
        value={useSettings().language}
        onChange={choose.start}
      />
      <ErrorNotice error={choose.error} />
    </>
  );
}
