import type { ReactNode } from 'react';

import { Header } from '@/components/ui/Header';
import { PageScrollView } from '@/components/ui/PageScrollView';
import { Screen } from '@/components/ui/Screen';

interface SettingsPageProps {
  title: string;
  /** `SettingsSection` cards, or a loading or error state. */
  children: ReactNode;
}

export function SettingsPage({ title, children }: SettingsPageProps) {
  return (
    <Screen background="page" edges={['top']}>
      <Header title={title} />
      <PageScrollView>{children}</PageScrollView>
    </Screen>
  );
}
