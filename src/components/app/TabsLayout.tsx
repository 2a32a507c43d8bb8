import { Tabs } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Divider } from '@/components/ui/Divider';
import { useTotalUnreadCount } from '@/hooks/chats/useChatState';
import { useThemeColors } from '@/hooks/useTheme';

import { TabButton } from './TabButton';

const TABS = [
  { name: 'index', labelKey: 'common.chats', icon: 'chatbubbles' },
  { name: 'feed', labelKey: 'common.feed', icon: 'newspaper' },
  { name: 'stories', labelKey: 'common.stories', icon: 'aperture' },
  { name: 'profile', labelKey: 'common.profile', icon: 'person-circle' },
] as const;

interface TabBarProps {
  selectedName?: string;
  onSelect: (name: string) => void;
}

function TabBar({ selectedName, onSelect }: TabBarProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const unreadCount = useTotalUnreadCount();
  return (
    <View className="bg-surface" style={{ paddingBottom: insets.bottom }}>
      <Divider />
      <View role="tablist" className="flex-row">
        {TABS.map(({ name, labelKey, icon }) => (
          <TabButton
            key={name}
            label={t(labelKey)}
            icon={name === selectedName ? icon : `${icon}-outline`}
            isSelected={name === selectedName}
            badgeCount={name === 'index' ? unreadCount : 0}
            onPress={() => onSelect(name)}
          />
        ))}
      </View>
    </View>
  );
}

export function TabsLayout() {
  const colors = useThemeColors();
  return (
    <Tabs
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.surface } }}
      tabBar={({ state, navigation }) => (
        <TabBar
          selectedName={state.routes[state.index]?.name}
          onSelect={(name) => {
            // A list that uses useScrollToTop listens for this event.
            const target = state.routes.find((route) => route.name === name)?.key;
            navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
            navigation.navigate(name);
          }}
        />
      )}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
