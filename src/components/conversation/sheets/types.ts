import type { Message } from '@/services/messages';

export interface MessageSheetProps {
  message: Message;
  isOpen: boolean;
  onClose: () => void;
}
