import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useMessageActions } from '@/hooks/conversation/useMessageActions';
import type { Message } from '@/services/messages';
import { getErrorCodeText } from '@/utils/errors';

export function SendFailure({ message, errorCode }: { message: Message; errorCode: string }) {
  const { t } = useTranslation();
  const { retryUnsent, discardUnsent } = useMessageActions(message);

  return (
    <View className="items-end pe-3 ps-16 pt-1">
      <Text role="alert" variant="caption" weight="medium" tone="danger" className="text-right">
        {getErrorCodeText(errorCode)}
      </Text>
      <View className="flex-row flex-wrap justify-end">
        <Button
          label={t('common.delete')}
          variant="textDanger"
          size="pill"
          onPress={discardUnsent}
        />
        <Button
          label={t('common.retry')}
          icon="refresh"
          variant="tinted"
          size="pill"
          onPress={retryUnsent}
        />
      </View>
    </View>
  );
}
