import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../controls/button';
import { Input } from './input';

interface Props {
  value: string;
  onChange: (text: string) => void;
  placeholder?: string;
}

export const SearchField = memo(function SearchField({ value, onChange, placeholder }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Input
      label={t('search')}
      icon="magnify"
      placeholder={placeholder ?? t('search')}
      enterKeyHint="search"
      value={value}
      onChangeText={onChange}
      accessory={value !== '' && <IconButton icon="close" label={t('clear')} onPress={() => onChange('')} />}
    />
  );
});
