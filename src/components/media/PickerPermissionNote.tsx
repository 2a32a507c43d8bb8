import { useTranslation } from 'react-i18next';

import { PermissionNote } from '@/components/ui/PermissionNote';

interface PickerPermissionNoteProps {
  isCameraDenied?: boolean;
  isGalleryDenied?: boolean;
  className?: string;
}

/** Says which of a `useMediaPicker` source's permissions is off. Absent while none is. */
export function PickerPermissionNote({
  isCameraDenied,
  isGalleryDenied,
  className,
}: PickerPermissionNoteProps) {
  const { t } = useTranslation();

  if (!isCameraDenied && !isGalleryDenied) return null;
  const singleSource = isCameraDenied ? 'camera' : 'gallery';
  const source = isCameraDenied && isGalleryDenied ? 'both' : singleSource;
  return <PermissionNote text={t(`media.permissionDenied.${source}`)} className={className} />;
}
