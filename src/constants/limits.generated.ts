// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export const MAX_BYTES_PER_CHARACTER = 32;
export const MIN_HANDLE_LENGTH = 3;
export const MAX_HANDLE_LENGTH = 20;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
export const MAX_DISPLAY_NAME_LENGTH = 50;
export const MAX_BIO_LENGTH = 160;
export const CODE_LENGTH = 6;
export const CODE_RESEND_SECONDS = 30;
export const ACCOUNT_ERASURE_DAYS = 30;
export const MAX_MESSAGE_LENGTH = 4000;
export const MESSAGE_CHANGE_WINDOW_SECONDS = 3600;
export const MAX_UNREAD_COUNT = 1000;
export const TYPING_TIMEOUT_SECONDS = 5;
export const MAX_GROUP_NAME_LENGTH = 50;
export const MAX_GROUP_RULES_LENGTH = 1000;
export const MAX_GROUP_MEMBER_COUNT = 256;
export const MAX_UPLOAD_BYTES = 104857600;
export const MAX_IMAGE_PIXEL_COUNT = 100000000;
export const MAX_IMAGE_SIDE_PIXELS = 2048;
export const MAX_VIDEO_SECONDS = 180;
export const MAX_VOICE_SECONDS = 300;
export const MAX_STORY_VIDEO_SECONDS = 30;
export const MAX_POST_LENGTH = 2000;
export const MAX_POST_PHOTO_COUNT = 4;
export const MAX_COMMENT_LENGTH = 500;
