import type { VideoCapture } from '@/adapters/videoCapture';

const MIME = 'video/mp4';

/** Records the stream of the camera preview, since expo-camera cannot record in a browser. */
export function createBrowserVideoCapture(): VideoCapture {
  let recorder: MediaRecorder | undefined;

  return {
    recordVideo(_camera, maxSeconds) {
      const preview = [...document.querySelectorAll('video')].find((video) => video.srcObject);
      const newRecorder = new MediaRecorder(preview?.srcObject as MediaStream, { mimeType: MIME });
      const timer = setTimeout(() => newRecorder.stop(), maxSeconds * 1000);
      recorder = newRecorder;
      newRecorder.start();
      return new Promise((resolve) => {
        newRecorder.ondataavailable = ({ data }) => {
          clearTimeout(timer);
          resolve(data.size > 0 ? { uri: URL.createObjectURL(data), mime: MIME } : null);
        };
      });
    },
    stopRecording: () => recorder?.stop(),
  };
}
