import type { VideoCapture } from '@/adapters/videoCapture';

const MIME = 'video/mp4';

/** Records with MediaRecorder, since expo-camera cannot record in a browser. */
export function createBrowserVideoCapture(): VideoCapture {
  let recorder: MediaRecorder | undefined;

  return {
    async recordVideo(_camera, maxSeconds) {
      const stream = await navigator.mediaDevices.getUserMedia({ video: true });
      const newRecorder = new MediaRecorder(stream, { mimeType: MIME });
      const timer = setTimeout(() => newRecorder.stop(), maxSeconds * 1000);
      recorder = newRecorder;
      newRecorder.start();
      return new Promise((resolve) => {
        newRecorder.ondataavailable = ({ data }) => {
          clearTimeout(timer);
          stream.getTracks().forEach((track) => track.stop());
          resolve(data.size > 0 ? { uri: URL.createObjectURL(data), mime: MIME } : null);
        };
      });
    },
    stopRecording: () => recorder?.stop(),
  };
}
