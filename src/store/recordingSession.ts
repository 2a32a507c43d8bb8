import type { AudioRecorder } from 'expo-audio';
import { createStore } from 'zustand';

import { MAX_VOICE_SECONDS } from '@/constants/limits.generated';
import type { LocalMedia } from '@/services/media';
import { convertDecibelsToLevel, resampleLevels } from '@/utils/waveform';

import { setAudioSession } from './voicePlayer';

const SAMPLE_INTERVAL_MS = 100;
// The margin covers the sampling interval and the encoder's padding, which the server counts too.
const MAX_DURATION_MS = MAX_VOICE_SECONDS * 1000 - 500;
const WAVEFORM_BAR_COUNT = 48;

interface RecordingMeter {
  durationMs: number;
  levels: number[];
}

/** Why a recording cannot continue. */
export type RecordingEndReason = 'failed' | 'interrupted' | 'limit';

/** One recording, from `start` to `stop`. */
export class RecordingSession {
  readonly meter = createStore<RecordingMeter>(() => ({ durationMs: 0, levels: [] }));
  private hasStarted = Promise.resolve(false);
  private intervalId?: ReturnType<typeof setInterval>;
  private isClosed = false;

  constructor(
    private readonly recorder: AudioRecorder,
    private readonly onEnd: (reason: RecordingEndReason) => void,
  ) {}

  start(): void {
    this.hasStarted = this.startRecorder().then(
      () => true,
      () => false,
    );
    void this.hasStarted.then((hasStarted) => {
      if (this.isClosed) return;
      if (hasStarted) this.intervalId = setInterval(() => this.takeSample(), SAMPLE_INTERVAL_MS);
      else this.onEnd('failed');
    });
  }

  /** Resolves to null if the recorder produced no file. */
  async stop(): Promise<LocalMedia | null> {
    this.stopSampling();
    try {
      if (!(await this.hasStarted)) return null;
      // A stopped recorder reports a duration of 0.
      const { durationMillis } = this.recorder.getStatus();
      await this.recorder.stop();
      const { durationMs, levels } = this.meter.getState();
      if (!this.recorder.uri) return null;
      return {
        kind: 'voice',
        uri: this.recorder.uri,
        mime: 'audio/mp4',
        // Storing the attachment measures the file.
        bytes: 0,
        durationSec: Math.round(Math.max(durationMs, durationMillis) / 1000),
        waveform: resampleLevels(levels, WAVEFORM_BAR_COUNT),
      };
    } finally {
      await setAudioSession('playback').catch(() => {});
    }
  }

  stopSampling(): void {
    this.isClosed = true;
    clearInterval(this.intervalId);
  }

  private async startRecorder(): Promise<void> {
    await setAudioSession('recording');
    await this.recorder.prepareToRecordAsync();
    this.recorder.record();
  }

  private takeSample(): void {
    const { isRecording, durationMillis, metering } = this.recorder.getStatus();
    // The system pauses the recorder for a call or an alarm, and sends no event.
    if (!isRecording) return this.onEnd('interrupted');
    this.meter.setState(({ levels }) => ({
      durationMs: durationMillis,
      levels: [...levels, convertDecibelsToLevel(metering)],
    }));
    if (durationMillis >= MAX_DURATION_MS) this.onEnd('limit');
  }
}
