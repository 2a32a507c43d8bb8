import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/theme';

interface TabButtonProps {
  label: string;
  icon: IconName;
  isSelected: boolean;
  badgeCount?: number;
  onPress: () => void;
}

export function TabButton({ label, icon, isSelected, badgeCount = 0, onPress }: TabButtonProps) {
  const { t } = useTranslation();
  const tone = isSelected ? 'accent' : 'secondary';
  return (
    <Pressable
      role="tab"
      aria-label={badgeCount > 0 ? t('common.labelWithValue', { label, value: badgeCount }) : label}
      aria-selected={isSelected}
      onPress={onPress}
      className="min-h-[50px] flex-1 items-center justify-center gap-0.5 pb-0.5 pt-1.5 active:opacity-60"
    >
      <View>
        <Icon name={icon} size={26} tone={tone} />
        <View className="absolute -top-1 left-[18px] w-12 items-start">
          <Badge count={badgeCount} variant="danger" size="small" />
        </View>
      </View>
      <Text
        variant="micro"
        weight={isSelected ? 'semibold' : 'medium'}
        tone={tone}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {label}
      </Text>
    </Pressable>
  );
}
