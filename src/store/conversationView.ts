import { createStore, type StoreApi } from 'zustand';

export type MessageSheetType =
  | 'menu'
  | 'unsentMenu'
  | 'emojiPicker'
  | 'reactions'
  | 'readers'
  | 'forward'
  | 'report'
  | 'deleteForMe'
  | 'deleteForEveryone';

/** The row at which the list opens. A new `generation` rebuilds the list around that row. */
export interface ListAnchor {
  /** Null is the end of the list. */
  key: string | null;
  generation: number;
}

/** The state of one open conversation screen. It holds ids, so deleted content cannot linger. */
export interface ConversationViewState {
  sheet: { type: MessageSheetType; messageId: string } | null;
  /** The composer's text while a sent message is edited. The draft stays as it is. */
  edit: { messageId: string; text: string; originalText: string } | null;
  /** Runs once the user has agreed to discard a changed edit. */
  actionAfterDiscard: (() => void) | null;
  anchor: ListAnchor;
  /** Each jump sets a new object, which restarts the highlight. */
  highlight: { messageId: string } | null;
  /** Collapsed messages that the user chose to show. */
  revealedMessageIds: string[];
  /** Null while the search is closed. */
  searchText: string | null;
  /** The message whose photo or video opened the viewer. */
  viewedAttachmentId: string | null;
  isTrayOpen: boolean;
  isAtEnd: boolean;
  /** True once the user has scrolled, jumped or sent, after which the list opens nowhere else. */
  hasNavigated: boolean;
  /** The highest `sequenceNumber` that has been read before, or displayed on this screen. */
  viewedSequence: number;
}

export type ConversationViewStore = StoreApi<ConversationViewState>;

export function createConversationViewStore(
  anchorKey: string | null,
  viewedSequence: number,
): ConversationViewStore {
  return createStore<ConversationViewState>(() => ({
    sheet: null,
    edit: null,
    actionAfterDiscard: null,
    anchor: { key: anchorKey, generation: 0 },
    highlight: null,
    revealedMessageIds: [],
    searchText: null,
    viewedAttachmentId: null,
    isTrayOpen: false,
    isAtEnd: true,
    hasNavigated: false,
    viewedSequence,
  }));
}

export function hasChangedEdit({ edit }: ConversationViewState): boolean {
  return edit !== null && edit.text.trim() !== edit.originalText;
}

/** Runs `action`, which ends the current edit. If that edit has changes, the user is asked first. */
export function confirmEndOfEdit(viewStore: ConversationViewStore, action: () => void): void {
  if (hasChangedEdit(viewStore.getState())) viewStore.setState({ actionAfterDiscard: action });
  else action();
}
