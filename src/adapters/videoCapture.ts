import type { CameraView } from 'expo-camera';

export interface RecordedVideo {
  uri: string;
  mime: string;
}

export interface VideoCapture {
  /** Resolves when the recording stops, or reaches `maxSeconds`. */
  recordVideo(camera: CameraView, maxSeconds: number): Promise<RecordedVideo | null>;
  stopRecording(camera: CameraView): void;
}

export const nativeVideoCapture: VideoCapture = {
  async recordVideo(camera, maxSeconds) {
    // H.264 plays on every phone; iOS would record HEVC.
    const video = await camera.recordAsync({ maxDuration: maxSeconds, codec: 'avc1' });
    if (!video) return null;
    return { uri: video.uri, mime: video.uri.endsWith('.mov') ? 'video/quicktime' : 'video/mp4' };
  },
  stopRecording: (camera) => camera.stopRecording(),
};
