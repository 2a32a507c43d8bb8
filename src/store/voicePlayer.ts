import {
  createAudioPlayer,
  setAudioModeAsync,
  type AudioPlayer,
  type AudioStatus,
} from 'expo-audio';
import { createStore } from 'zustand';

import { i18n } from '@/locales';

import { showToast } from './toast';

const PLAYBACK_RATES = [1, 1.5, 2];
const STATUS_INTERVAL_MS = 100;

interface VoicePlayerState {
  /** The note that the player has loaded. A note's id is that of its message or draft. */
  activeNoteId: string | null;
  isPlaying: boolean;
  /** Seconds by note id, so that each note resumes where it stopped. */
  positions: Record<string, number>;
  rate: number;
}

/** Plays through the speaker, even in silent mode, and pauses other apps' audio. */
export function setAudioSession(purpose: 'playback' | 'recording'): Promise<void> {
  return setAudioModeAsync({
    allowsRecording: purpose === 'recording',
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
  });
}

/** The account's only player, so one voice note plays at a time, even when it is off screen. */
export class VoicePlayer {
  readonly store = createStore<VoicePlayerState>(() => ({
    activeNoteId: null,
    isPlaying: false,
    positions: {},
    rate: 1,
  }));
  private player: AudioPlayer | null = null;

  async playNote(noteId: string, uri: string): Promise<void> {
    const { activeNoteId, positions, rate } = this.store.getState();
    const isLoaded = activeNoteId === noteId;
    const player = isLoaded && this.player ? this.player : this.loadNote(noteId, uri);
    const startSeconds = positions[noteId];
    try {
      await setAudioSession('playback');
      if (this.player === player && !isLoaded && startSeconds) await player.seekTo(startSeconds);
      if (this.player !== player) return;
      player.setPlaybackRate(rate, 'high');
      player.play();
    } catch {
      if (this.player === player) this.reportFailure();
    }
  }

  pauseNote(): void {
    this.player?.pause();
  }

  seekNote(noteId: string, seconds: number): void {
    this.setPosition(noteId, seconds);
    if (this.store.getState().activeNoteId === noteId) void this.player?.seekTo(seconds);
  }

  selectNextRate(): void {
    const index = PLAYBACK_RATES.indexOf(this.store.getState().rate);
    const rate = PLAYBACK_RATES[index + 1] ?? 1;
    this.store.setState({ rate });
    this.player?.setPlaybackRate(rate, 'high');
  }

  /** Lets other apps' audio resume. With `noteId`, acts only if that note is the active one. */
  stopPlayback(noteId?: string): void {
    if (noteId && noteId !== this.store.getState().activeNoteId) return;
    this.player?.pause();
    this.releasePlayer();
  }

  /**
   * Ends playback before other audio of this app starts. On iOS, `pause` deactivates the audio
   * session 100 ms later, which would stop that recording or playback.
   */
  releasePlayer(): void {
    const { player } = this;
    this.player = null;
    player?.remove();
    player?.release();
    this.store.setState({ activeNoteId: null, isPlaying: false });
  }

  private loadNote(noteId: string, uri: string): AudioPlayer {
    this.releasePlayer();
    const player = createAudioPlayer({ uri }, { updateInterval: STATUS_INTERVAL_MS });
    player.addListener('playbackStatusUpdate', (status) => {
      if (this.player === player) this.handleStatus(noteId, status);
    });
    this.player = player;
    this.store.setState({ activeNoteId: noteId });
    return player;
  }

  private handleStatus(noteId: string, status: AudioStatus): void {
    if (status.error) {
      this.reportFailure();
    } else if (status.didJustFinish) {
      this.stopPlayback();
      this.setPosition(noteId, 0);
    } else {
      this.store.setState({ isPlaying: status.playing });
      if (status.playing) this.setPosition(noteId, status.currentTime);
    }
  }

  private setPosition(noteId: string, seconds: number): void {
    this.store.setState(({ positions }) => ({ positions: { ...positions, [noteId]: seconds } }));
  }

  private reportFailure(): void {
    this.stopPlayback();
    showToast(i18n.t('voice.playbackFailed'));
  }
}
