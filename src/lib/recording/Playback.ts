import type { PlaybackService, Player } from '../services/audioTypes';
import { ValueStore } from './ValueStore';

/** A signed URL is replaced this long before it expires. */
const RENEWAL_MARGIN_MS = 30_000;

export interface PlaybackSource {
  /** Played one after another. Positions refer to the current one. */
  urls: string[];
  expiresAt: number;
}

export interface PlaybackState {
  isPlaying: boolean;
  isLoading: boolean;
  rate: number;
  error: unknown;
}

let audiblePlayback: Playback | undefined;

/** Plays one recording. It loads nothing until `play`, and only one instance holds a player at a time. */
export class Playback {
  readonly state = new ValueStore<PlaybackState>({
    isPlaying: false,
    isLoading: false,
    rate: 1,
    error: null,
  });
  /** Separate from `state`, because it changes several times a second. */
  readonly positionSec = new ValueStore(0);
  private player: Player | undefined;
  private source: PlaybackSource = { urls: [], expiresAt: 0 };
  private urlIndex = 0;
  /** Incremented on release, so that a superseded load is discarded. */
  private generation = 0;
  private isSeeking = false;
  private hasPlayed = false;

  constructor(
    private readonly service: PlaybackService,
    private readonly loadSource: () => Promise<PlaybackSource>,
  ) {}

  play = (): void => {
    if (audiblePlayback !== this) audiblePlayback?.release();
    audiblePlayback = this;
    this.updateState({ isPlaying: true, error: null });
    if (this.player && !this.isExpiring()) this.player.play();
    else if (!this.state.getValue().isLoading) void this.openPlayer();
  };

  pause = (): void => {
    this.player?.pause();
    this.hasPlayed = false;
    this.updateState({ isPlaying: false });
  };

  seekTo = (positionSec: number): void => {
    this.positionSec.setValue(Math.max(0, positionSec));
    void this.seekPlayer();
  };

  playFrom = (positionSec: number): void => {
    this.seekTo(positionSec);
    this.play();
  };

  setRate = (rate: number): void => {
    this.player?.setRate(rate);
    this.updateState({ rate });
  };

  /** Frees the player and keeps the position. */
  release = (): void => {
    this.closePlayer();
    this.updateState({ isPlaying: false, isLoading: false });
  };

  private isExpiring(): boolean {
    return Date.now() > this.source.expiresAt - RENEWAL_MARGIN_MS;
  }

  private closePlayer(): void {
    this.generation += 1;
    this.player?.release();
    this.player = undefined;
    this.isSeeking = this.hasPlayed = false;
  }

  private async openPlayer(): Promise<void> {
    this.closePlayer();
    const { generation } = this;
    this.updateState({ isLoading: true });
    try {
      if (this.isExpiring()) this.source = await this.loadSource();
      const player = await this.service.openPlayer(this.source.urls[this.urlIndex] ?? '', {
        onStatus: (status) => this.handleStatus(status),
        onFinish: () => this.handleFinish(),
        onError: () => this.handleError(new Error('Playback failed')),
      });
      if (generation !== this.generation) return player.release();
      this.player = player;
      player.setRate(this.state.getValue().rate);
      await this.seekPlayer();
      if (generation !== this.generation) return;
      this.updateState({ isLoading: false });
      if (this.state.getValue().isPlaying) player.play();
    } catch (error) {
      if (generation === this.generation) this.handleError(error);
    }
  }

  /** Statuses are ignored meanwhile, because they would move the position back. */
  private async seekPlayer(): Promise<void> {
    const { player } = this;
    const positionSec = this.positionSec.getValue();
    if (!player) return;
    this.isSeeking = true;
    await player.seekTo(positionSec).catch(() => undefined);
    if (positionSec === this.positionSec.getValue()) this.isSeeking = false;
  }

  private handleStatus({ positionSec, isPlaying }: { positionSec: number; isPlaying: boolean }): void {
    if (!this.player || this.isSeeking) return;
    this.positionSec.setValue(positionSec);
    if (isPlaying && this.isExpiring()) void this.openPlayer();
    else if (isPlaying) this.hasPlayed = true;
    // The system paused it, for a call or unplugged headphones. This also keeps it from resuming unasked.
    else if (this.hasPlayed) this.pause();
  }

  private handleFinish(): void {
    this.urlIndex = (this.urlIndex + 1) % this.source.urls.length;
    this.positionSec.setValue(0);
    if (this.urlIndex > 0) void this.openPlayer();
    else this.release();
  }

  private handleError(error: unknown): void {
    this.source = { urls: [], expiresAt: 0 };
    this.release();
    this.updateState({ error });
  }

  private updateState(changes: Partial<PlaybackState>): void {
    this.state.setValue({ ...this.state.getValue(), ...changes });
  }
}
