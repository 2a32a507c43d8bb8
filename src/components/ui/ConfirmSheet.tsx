import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSheetAction } from '@/hooks/useSheetAction';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** Runs after the sheet has closed, with the values of the render in which it was confirmed. */
  onConfirm: () => void;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export function ConfirmSheet({
  isOpen,
  onClose,
  onConfirm,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  const { closeThenRun, handleDismiss } = useSheetAction(onClose);

  return (
    <Sheet isOpen={isOpen} onClose={onClose} onDismiss={handleDismiss} accessibilityLabel={title}>
      <View className="gap-2 px-6 pt-2">
        <Text role="heading" variant="title" className="text-center">
          {title}
        </Text>
        {message ? (
          <Text variant="subhead" tone="secondary" className="text-center">
            {message}
          </Text>
        ) : null}
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'filled'}
          onPress={() => closeThenRun(onConfirm)}
          className="mt-4"
        />
        <Button label={cancelLabel ?? t('common.cancel')} variant="text" onPress={onClose} />
      </View>
    </Sheet>
  );
}
