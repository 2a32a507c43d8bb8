import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';

export function NoMatchState({ query }: { query: string }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      artwork="search"
      title={t('groups.picker.noMatchTitle')}
      message={t('groups.picker.noMatchMessage', { query: query.trim() })}
    />
  );
}
