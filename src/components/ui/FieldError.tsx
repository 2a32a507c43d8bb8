import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Text } from './Text';

/** The error of one input or of a whole form. Renders nothing without `message`. */
export function FieldError({ message }: { message?: string | null }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" variant="footnote" tone="danger">
      {message}
    </Text>
  );
}
