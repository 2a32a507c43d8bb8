/**
 * Writes dev/media/ and assets/welcome/. Requires ffmpeg and the photos of Debian's
 * lomiri-wallpapers-16.04 package, read from the directory in the first argument.
 */
import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { writeRouteNotes } from './document';
import { DEMO_PHOTOS, SOURCE_FILES, WELCOME_PHOTOS, writePhoto } from './photos';
import { writePanningVideo, writeVoiceNote } from './recordings';

const DEFAULT_SOURCE_DIRECTORY = '/usr/share/backgrounds';
const MEDIA_DIRECTORY = 'dev/media';
const WELCOME_DIRECTORY = 'assets/welcome';

async function generateDemoMedia(sourceDirectory: string): Promise<void> {
  await mkdir(MEDIA_DIRECTORY, { recursive: true });
  await mkdir(WELCOME_DIRECTORY, { recursive: true });

  for (const photo of DEMO_PHOTOS) await writePhoto(photo, sourceDirectory, MEDIA_DIRECTORY);
  for (const photo of WELCOME_PHOTOS) await writePhoto(photo, sourceDirectory, WELCOME_DIRECTORY);

  writePanningVideo(
    path.join(sourceDirectory, SOURCE_FILES.mountain),
    path.join(MEDIA_DIRECTORY, 'mountain-pan.mp4'),
  );
  writeVoiceNote(path.join(MEDIA_DIRECTORY, 'voice-note.m4a'));
  await writeRouteNotes(path.join(MEDIA_DIRECTORY, 'Route notes.pdf'));
}

void generateDemoMedia(process.argv[2] ?? DEFAULT_SOURCE_DIRECTORY);
