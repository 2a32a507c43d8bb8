import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useSheetAction } from '@/hooks/useSheetAction';

export interface AttachmentSource {
  icon: IconName;
  label: string;
  description: string;
  isDisabled?: boolean;
  /** Runs after the sheet has closed, so it can open a system picker. */
  onSelect: () => void;
}

interface AttachmentSheetProps {
  isOpen: boolean;
  onClose: () => void;
  sources: AttachmentSource[];
  /** Shown under the sources. */
  children?: ReactNode;
}

export function AttachmentSheet({ isOpen, onClose, sources, children }: AttachmentSheetProps) {
  const { t } = useTranslation();
  const { closeThenRun, handleDismiss } = useSheetAction(onClose);

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      onDismiss={handleDismiss}
      accessibilityLabel={t('media.attach')}
    >
      {sources.map(({ icon, label, description, isDisabled, onSelect }) => (
        <Pressable
          key={label}
          role="button"
          aria-label={label}
          accessibilityHint={description}
          disabled={isDisabled}
          onPress={() => closeThenRun(onSelect)}
          className={clsx(
            'flex-row items-center gap-4 px-6 py-2 active:bg-pressed',
            isDisabled && 'opacity-40',
          )}
        >
          <View className="size-11 items-center justify-center rounded-full bg-accent-tint">
            <Icon name={icon} tone="accent" />
          </View>
          <View className="flex-1">
            <Text weight="medium">{label}</Text>
            <Text variant="footnote" tone="secondary">
              {description}
            </Text>
          </View>
        </Pressable>
      ))}
      {children}
    </Sheet>
  );
}
