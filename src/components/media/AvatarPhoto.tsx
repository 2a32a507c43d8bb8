import { MediaImage } from './MediaImage';

/** The `image` of an `Avatar`. It identifies a person or group, so data saving does not hide it. */
export function AvatarPhoto({ mediaId }: { mediaId: string }) {
  return <MediaImage media={{ id: mediaId }} resolution="thumbnail" downloadMode="always" />;
}
