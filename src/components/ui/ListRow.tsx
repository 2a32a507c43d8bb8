import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { CheckCircle } from './CheckCircle';
import { Text } from './Text';

const CONTENT_CLASSES = 'min-h-14 flex-1 flex-row items-center gap-3 px-4 py-2.5';

interface ListRowProps {
  title: string;
  /** A string, or nested `Text` elements. */
  subtitle?: ReactNode;
  avatar?: ReactNode;
  /** Rendered beside the row's press target, so it can hold buttons of its own. */
  trailing?: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
  /** When defined, the row is a checkbox with a check circle. */
  isChecked?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  testID?: string;
}

export function ListRow({
  title,
  subtitle,
  avatar,
  trailing,
  onPress,
  onLongPress,
  isChecked,
  isDisabled = false,
  accessibilityLabel,
  testID,
}: ListRowProps) {
  const content = (
    <>
      {avatar}
      <View className="flex-1 gap-0.5">
        <Text weight="semibold" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="label" weight="regular" tone="secondary" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {isChecked !== undefined && <CheckCircle isChecked={isChecked} />}
    </>
  );

  return (
    <View testID={testID} className={clsx('flex-row items-center', isDisabled && 'opacity-50')}>
      {onPress ? (
        <Pressable
          role={isChecked === undefined ? 'button' : 'checkbox'}
          aria-label={accessibilityLabel}
          aria-checked={isChecked}
          disabled={isDisabled}
          onPress={() => onPress()}
          onLongPress={onLongPress}
          className={clsx(CONTENT_CLASSES, trailing ? 'active:opacity-60' : 'active:bg-pressed')}
        >
          {content}
        </Pressable>
      ) : (
        <View className={CONTENT_CLASSES}>{content}</View>
      )}
      {trailing ? <View className="flex-row items-center gap-2 pe-4">{trailing}</View> : null}
    </View>
  );
}
