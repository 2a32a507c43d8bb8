import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LocationPicker } from '@/components/location/LocationPicker';
import { PickerPermissionNote } from '@/components/media/PickerPermissionNote';
import { IconButton } from '@/components/ui/IconButton';
import { useAttachmentDrafts } from '@/hooks/attachments/useAttachmentDrafts';
import { useConversationView } from '@/hooks/conversation/useConversationView';
import { useMediaPicker } from '@/hooks/media/useMediaPicker';

import { AttachmentPreview } from './AttachmentPreview';
import { AttachmentSheet, type AttachmentSource } from './AttachmentSheet';

const MAX_SELECTION_COUNT = 10;

/** The composer's + button, with its sheet of sources and the preview of what was picked. */
export const AttachmentButton = memo(function AttachmentButton() {
  const { t } = useTranslation();
  const { conversationId } = useConversationView();
  const picker = useMediaPicker();
  const { drafts, isSending, setDrafts, previewMedia, sendDrafts, sendDocuments } =
    useAttachmentDrafts(conversationId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isLocationPickerOpen, setIsLocationPickerOpen] = useState(false);

  const sources: AttachmentSource[] = [
    {
      icon: 'images-outline',
      label: t('media.sources.gallery'),
      description: t('media.sources.galleryDescription', { selectionLimit: MAX_SELECTION_COUNT }),
      isDisabled: picker.isGalleryDenied,
      onSelect: () =>
        picker
          .pickFromGallery({ kinds: ['image', 'video'], selectionLimit: MAX_SELECTION_COUNT })
          .then(previewMedia),
    },
    {
      icon: 'camera-outline',
      label: t('media.sources.camera'),
      description: t('media.sources.cameraDescription'),
      isDisabled: picker.isCameraDenied,
      onSelect: () => picker.captureWithCamera().then(previewMedia),
    },
    {
      icon: 'videocam-outline',
      label: t('media.sources.video'),
      description: t('media.sources.videoDescription'),
      isDisabled: picker.isCameraDenied,
      onSelect: () => picker.captureWithCamera({ kinds: ['video'] }).then(previewMedia),
    },
    {
      icon: 'document-text-outline',
      label: t('media.sources.file'),
      description: t('media.sources.fileDescription'),
      onSelect: () => picker.pickDocuments().then(sendDocuments),
    },
    {
      icon: 'location-outline',
      label: t('location.title'),
      description: t('location.sourceDescription'),
      onSelect: () => setIsLocationPickerOpen(true),
    },
  ];

  return (
    <>
      <IconButton
        icon="add-circle-outline"
        iconSize={28}
        accessibilityLabel={t('media.attach')}
        isLoading={picker.isPreparing || isSending}
        onPress={() => setIsSheetOpen(true)}
      />
      <AttachmentSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} sources={sources}>
        <PickerPermissionNote {...picker} className="mx-4 mt-2" />
      </AttachmentSheet>
      {isLocationPickerOpen && (
        <LocationPicker
          conversationId={conversationId}
          onClose={() => setIsLocationPickerOpen(false)}
        />
      )}
      {drafts.length > 0 && (
        <AttachmentPreview
          drafts={drafts}
          isSending={isSending}
          onChange={setDrafts}
          onSend={sendDrafts}
        />
      )}
    </>
  );
});
