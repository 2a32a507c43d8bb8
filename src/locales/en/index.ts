import { auth } from './auth';
import { chats } from './chats';
import { common } from './common';
import { conversation } from './conversation';
import { errors } from './errors';
import { feed } from './feed';
import { friends } from './friends';
import { groups } from './groups';
import { location } from './location';
import { media } from './media';
import { notifications } from './notifications';
import { profile } from './profile';
import { reports } from './reports';
import { settings } from './settings';
import { stickers } from './stickers';
import { stories } from './stories';
import { voice } from './voice';

export const en = {
  auth,
  chats,
  common,
  conversation,
  errors,
  feed,
  friends,
  groups,
  location,
  media,
  notifications,
  profile,
  reports,
  settings,
  stickers,
  stories,
  voice,
} as const;
