import { useTranslation } from 'react-i18next';

/** Writes users' names in a line, up to a limit, and says how many more there are. */
export function useNameList(): (users: readonly { name: string }[], most?: number) => string {
  const { t } = useTranslation('users');
  return (users, most = 200) => {
    const names = users
      .slice(0, most)
      .map(({ name }) => name)
      .join(', ');
    return users.length > most ? t('andMore', { names, count: users.length - most }) : names;
  };
}
