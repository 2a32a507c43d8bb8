import { useState } from 'react';

import type { LocalMedia } from '@/services/media';

import { DarkScreen } from './DarkScreen';
import { StoryCamera } from './StoryCamera';
import { StoryPreview } from './StoryPreview';

export function NewStoryScreen() {
  const [media, setMedia] = useState<LocalMedia | null>(null);
  return (
    <DarkScreen>
      {media ? (
        <StoryPreview media={media} onRetake={() => setMedia(null)} />
      ) : (
        <StoryCamera onSelect={setMedia} />
      )}
    </DarkScreen>
  );
}
