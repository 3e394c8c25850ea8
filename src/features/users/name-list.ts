import { useTranslation } from 'react-i18next';

const MOST_NAMED = 10;

/** Names the first few users for a question, and says how many more there are. */
export function useNameList(): (users: readonly { name: string }[]) => string {
  const { t } = useTranslation('users');
  return (users) => {
    const names = users
      .slice(0, MOST_NAMED)
      .map(({ name }) => name)
      .join(', ');
    return users.length > MOST_NAMED ? t('andMore', { names, count: users.length - MOST_NAMED }) : names;
  };
}
