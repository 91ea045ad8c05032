import { AUDIO_BIT_RATE } from '../services/audioTypes';
import type { Services } from '../services/types';
import { ValueStore } from './ValueStore';

/** Every later release must still read this version: a stored record can be a meeting's only copy. */
const FORMAT_VERSION = 1;

export interface LocalChunk {
  fileName: string;
  /** On the server's clock, which places the chunk on the agenda. */
  startedAt: string;
  durationSec: number;
}

/**
 * - `capturing`: being recorded, or paused.
 * - `recovered`: the process ended while it was `capturing`; waits for the user.
 * - `queued`: waits for the uploader.
 * - `refused`: the server will not accept it, for `errorCode`; waits for the user.
 * - `released`: verified by the server or deleted by the user; its files are being removed.
 */
export type LocalStatus = 'capturing' | 'recovered' | 'queued' | 'refused' | 'released';

export interface LocalRecording {
  id: string;
  meetingId: string;
  meetingTitle: string;
  startedAt: string;
  status: LocalStatus;
  errorCode?: string;
  chunks: LocalChunk[];
}

type StoreServices = Pick<Services, 'storage' | 'audioFiles' | 'crashReporter'>;

export function getDurationSec({ chunks }: Pick<LocalRecording, 'chunks'>): number {
  return chunks.reduce((sum, chunk) => sum + chunk.durationSec, 0);
}

/**
 * The recordings whose audio is on this phone, for one account. They outlive sign-out. Each has its
 * own storage key, so a record that fails to load is never overwritten.
 */
export class LocalRecordingStore extends ValueStore<readonly LocalRecording[]> {
  private readonly keyPrefix: string;
  private readonly knownIds = new Set<string>();

  constructor(
    private readonly services: StoreServices,
    accountId: string,
  ) {
    super([]);
    this.keyPrefix = `recordings.${accountId}.`;
  }

  /** Adds the stored records that are not loaded yet. Call it again to retry a failed read. */
  async load(): Promise<void> {
    const { storage, crashReporter } = this.services;
    try {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(this.keyPrefix));
      for (const key of keys) {
        await this.loadRecording(key.slice(this.keyPrefix.length)).catch(crashReporter.reportError);
      }
    } catch (error) {
      crashReporter.reportError(error);
    }
  }

  find(id: string): LocalRecording | undefined {
    return this.getValue().find((recording) => recording.id === id);
  }

  /** Shows the change at once, and rejects if it could not be stored. */
  save(recording: LocalRecording): Promise<void> {
    this.publish(recording);
    return this.services.storage.setItem(
      this.keyPrefix + recording.id,
      JSON.stringify({ version: FORMAT_VERSION, recording }),
    );
  }

  /** A failed write is only reported: the stored record still names the files, so the next launch finds them. */
  async update(id: string, changes: Partial<LocalRecording>): Promise<void> {
    const recording = this.find(id);
    if (recording)
      await this.save({ ...recording, ...changes }).catch(this.services.crashReporter.reportError);
  }

  /** Deletes the audio and then the record. The next launch finishes an interrupted deletion. */
  async remove(id: string): Promise<void> {
    const { audioFiles, storage, crashReporter } = this.services;
    const chunks = this.find(id)?.chunks ?? [];
    await this.update(id, { status: 'released' });
    try {
      for (const { fileName } of chunks) await audioFiles.deleteFile(fileName);
      await storage.removeItem(this.keyPrefix + id);
    } catch (error) {
      crashReporter.reportError(error);
    }
    this.setValue(this.getValue().filter((recording) => recording.id !== id));
  }

  private async loadRecording(id: string): Promise<void> {
    if (this.knownIds.has(id)) return;
    const json = await this.services.storage.getItem(this.keyPrefix + id);
    if (json === null) return;
    const stored: { version: number; recording: LocalRecording } = JSON.parse(json);
    if (stored.version !== FORMAT_VERSION) {
      throw new Error(`Unsupported recording format version ${stored.version}; expected ${FORMAT_VERSION}`);
    }
    const { status } = stored.recording;
    const recording =
      status === 'capturing' ? await this.recoverRecording(stored.recording) : stored.recording;
    if (this.knownIds.has(id)) return;
    this.publish(recording);
    if (status === 'released') await this.remove(id);
  }

  /** The chunk that was open has no stored duration, so it is estimated from the file's size. */
  private async recoverRecording(recording: LocalRecording): Promise<LocalRecording> {
    const chunks = [];
    for (const chunk of recording.chunks) {
      const sizeBytes = await this.services.audioFiles.getSizeBytes(chunk.fileName);
      chunks.push({ ...chunk, durationSec: chunk.durationSec || (sizeBytes * 8) / AUDIO_BIT_RATE });
    }
    return { ...recording, status: 'recovered', chunks };
  }

  private publish(recording: LocalRecording): void {
    this.knownIds.add(recording.id);
    const others = this.getValue().filter(({ id }) => id !== recording.id);
    this.setValue([...others, recording].sort((a, b) => a.startedAt.localeCompare(b.startedAt)));
  }
}

/** For account deletion, after which nobody could upload these. */
export async function deleteLocalRecordings(services: StoreServices, accountId: string): Promise<void> {
  const store = new LocalRecordingStore(services, accountId);
  await store.load();
  for (const { id } of store.getValue()) await store.remove(id);
}
