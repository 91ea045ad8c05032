import type { ApiClient } from '../api/client';
import type { Schemas } from '../api/endpoints';
import { ApiError } from '../api/errors';
import type { AudioFileService, FileRange } from '../services/audioTypes';
import type { LocalRecording } from './LocalRecordingStore';

export const PART_SIZE_BYTES = 2 * 1024 * 1024;
/** iOS's background transfers wait for a connection without a time limit. */
export const STALL_TIMEOUT_MS = 60_000;

interface Part extends FileRange {
  sha256: string;
}

export interface UploadPlan {
  manifest: Schemas['UploadManifest'];
  parts: Part[];
}

interface UploadContext {
  api: ApiClient;
  audioFiles: AudioFileService;
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

/** Divides each chunk into parts and computes their digests, reading one part at a time. */
export async function planUpload(
  audioFiles: AudioFileService,
  recording: LocalRecording,
): Promise<UploadPlan> {
  const plan: UploadPlan = { manifest: { chunks: [] }, parts: [] };
  for (const { fileName, startedAt } of recording.chunks) {
    const fileSizeBytes = await audioFiles.getSizeBytes(fileName);
    const parts: Part[] = [];
    for (let offsetBytes = 0; offsetBytes < fileSizeBytes; offsetBytes += PART_SIZE_BYTES) {
      const range = {
        fileName,
        offsetBytes,
        sizeBytes: Math.min(PART_SIZE_BYTES, fileSizeBytes - offsetBytes),
      };
      parts.push({ ...range, sha256: await audioFiles.hashRange(range) });
    }
    plan.manifest.chunks.push({
      startedAt,
      parts: parts.map(({ sha256, sizeBytes }) => ({ sha256, sizeBytes })),
    });
    plan.parts.push(...parts);
  }
  return plan;
}

function sumSizeBytes(parts: readonly Part[]) {
  return parts.reduce((sum, part) => sum + part.sizeBytes, 0);
}

async function uploadPart(
  { audioFiles, signal }: UploadContext,
  part: Part,
  url: string,
  onProgress: (sentBytes: number) => void,
) {
  const controller = new AbortController();
  const abort = () => controller.abort();
  let stallTimeout = setTimeout(abort, STALL_TIMEOUT_MS);
  signal.addEventListener('abort', abort);
  if (signal.aborted) abort();
  // The native error is dropped because its message can contain the signed URL.
  const status = await audioFiles
    .uploadRange(part, url, {
      signal: controller.signal,
      onProgress(sentBytes) {
        clearTimeout(stallTimeout);
        stallTimeout = setTimeout(abort, STALL_TIMEOUT_MS);
        onProgress(sentBytes);
      },
    })
    .catch(() => null);
  clearTimeout(stallTimeout);
  signal.removeEventListener('abort', abort);
  // The store answers an expired URL with a 4xx. The next attempt gets new ones.
  if (status === null || status >= 300) throw new ApiError('network', null);
}

/** Sends the parts that the server lacks. Resolves only once the server has verified every byte. */
export async function uploadRecording(
  context: UploadContext,
  { id, meetingId, startedAt }: LocalRecording,
  { manifest, parts }: UploadPlan,
): Promise<Schemas['RecordingRead']> {
  const { api, signal, onProgress } = context;
  const path = { recording_id: id };
  // The queued creation may have been refused, or lost in a kill.
  await api.call('POST /recordings', { body: { id, meetingId, startedAt } }, { signal });
  const upload = await api.call(
    'PUT /recordings/{recording_id}/upload',
    { path, body: manifest },
    { signal },
  );

  const urlByDigest = new Map(upload.missingParts.map(({ sha256, url }) => [sha256, url]));
  const totalBytes = sumSizeBytes(parts);
  let storedBytes = sumSizeBytes(parts.filter(({ sha256 }) => !urlByDigest.has(sha256)));
  for (const part of parts) {
    const url = urlByDigest.get(part.sha256);
    if (url === undefined) continue;
    onProgress(storedBytes / totalBytes);
    await uploadPart(context, part, url, (sentBytes) => onProgress((storedBytes + sentBytes) / totalBytes));
    storedBytes += part.sizeBytes;
  }
  onProgress(1);
  return api.call('POST /recordings/{recording_id}/complete', { path }, { signal });
}
