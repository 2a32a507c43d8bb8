import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { SettingsRow } from '@/components/ui/SettingsRow';
import { SettingsSection } from '@/components/ui/SettingsSection';
import { useSharedMedia } from '@/hooks/groups/useSharedMedia';

import { SharedPhotoTile } from './SharedPhotoTile';
import { SharedPhotoViewer } from './SharedPhotoViewer';

const STRIP_LENGTH = 10;

/** A card with the newest photos and videos of a chat, which leads to all of its attachments. */
export function SharedMediaSection({ conversationId }: { conversationId: string }) {
  const { t } = useTranslation();
  const { items } = useSharedMedia(conversationId, 'photosAndVideos');
  const [openMessageId, setOpenMessageId] = useState<string>();

  return (
    <>
      <SettingsSection>
        <SettingsRow
          icon="images-outline"
          label={t('groups.sharedMedia.title')}
          onPress={() => router.navigate(`/chat/${conversationId}/media`)}
        />
        {items.length > 0 && (
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            contentContainerClassName="gap-1.5 px-4 py-3"
          >
            {items.slice(0, STRIP_LENGTH).map((message) => (
              <View key={message.id} className="w-[72px] overflow-hidden rounded-xl">
                <SharedPhotoTile message={message} onOpen={setOpenMessageId} />
              </View>
            ))}
          </ScrollView>
        )}
      </SettingsSection>
      <SharedPhotoViewer
        messages={items}
        messageId={openMessageId}
        onClose={() => setOpenMessageId(undefined)}
      />
    </>
  );
}
