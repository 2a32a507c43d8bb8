import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

interface SettingsPageProps {
  title: string;
  /** `SettingsSection` cards, or a loading or error state. */
  children: ReactNode;
}

export function SettingsPage({ title, children }: SettingsPageProps) {
  return (
    <Screen background="page">
      <Header title={title} />
      <ScrollView contentContainerClassName="grow pb-4">{children}</ScrollView>
    </Screen>
  );
}
