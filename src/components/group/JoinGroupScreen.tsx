import { Image } from 'expo-image';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Divider';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { LoadErrorState } from '@/components/ui/LoadErrorState';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useInvitePreview } from '@/hooks/groups/useInvitePreview';
import { useAccountScope } from '@/hooks/useAccountScope';
import { isUnavailableError } from '@/services/http';
import type { InvitePreview } from '@/services/invites';

import { GroupHeading } from './GroupHeading';
import { GroupSkeleton } from './GroupSkeleton';
import { RulesCard } from './RulesCard';

const AVATAR_SIZE = 112;

export function JoinGroupScreen() {
  const { t } = useTranslation();
  const { token } = useLocalSearchParams<{ token: string }>();
  return (
    <Screen background="page">
      <Header title={t('groups.join.title')} />
      <JoinGroupContent token={token} />
    </Screen>
  );
}

function JoinGroupContent({ token }: { token: string }) {
  const { t } = useTranslation();
  const { preview, loadError, reload, isJoining, join } = useInvitePreview(token);

  if (isUnavailableError(loadError)) {
    return (
      <EmptyState
        artwork="link"
        title={t('groups.join.invalidTitle')}
        message={t('groups.join.invalidMessage')}
        action={{
          label: t('chats.backToChats'),
          variant: 'tinted',
          onPress: () => router.dismissTo('/'),
        }}
      />
    );
  }
  if (!preview) {
    return loadError ? <LoadErrorState error={loadError} onRetry={reload} /> : <GroupSkeleton />;
  }
  return (
    <>
      <ScrollView contentContainerClassName="grow justify-center">
        <GroupHeading
          avatar={<InviteAvatar preview={preview} />}
          name={preview.name}
          subtitle={t('groups.memberCount', { count: preview.memberCount })}
        />
        {preview.rules !== null && <RulesCard rules={preview.rules} />}
      </ScrollView>
      <Divider />
      <JoinFooter preview={preview} isJoining={isJoining} onJoin={join} />
    </>
  );
}

function InviteAvatar({ preview: { conversationId, name, photoUrl } }: { preview: InvitePreview }) {
  const { apiUrl } = useAccountScope();
  const image = photoUrl && (
    <Image
      source={apiUrl + photoUrl}
      accessibilityLabel=""
      cachePolicy="none"
      style={StyleSheet.absoluteFill}
    />
  );
  return <Avatar id={conversationId} name={name} size={AVATAR_SIZE} image={image} />;
}

interface JoinFooterProps {
  preview: InvitePreview;
  isJoining: boolean;
  onJoin: () => void;
}

function JoinFooter({ preview, isJoining, onJoin }: JoinFooterProps) {
  const { t } = useTranslation();
  const { joinStatus } = preview;
  const agreement = preview.rules !== null && t('groups.join.agreement');
  const note = joinStatus === 'available' ? agreement : t(`groups.join.${joinStatus}`);

  return (
    <View className="gap-3 px-4 pb-4 pt-3">
      {note ? (
        <Text role="status" variant="subhead" tone="secondary" className="px-4 text-center">
          {note}
        </Text>
      ) : null}
      {joinStatus === 'alreadyMember' ? (
        <Button
          label={t('groups.join.open')}
          onPress={() => router.replace(`/chat/${preview.conversationId}`)}
        />
      ) : (
        <Button
          label={t('groups.join.join')}
          isDisabled={joinStatus !== 'available'}
          isLoading={isJoining}
          onPress={onJoin}
        />
      )}
    </View>
  );
}
