import { graphql } from '@debris/client/api/graphql';
import type { Client } from '@debris/client/client';
import { ClientError } from '@debris/client/client-error';
import { waitForDelay } from '@debris/client/ports/clock';
import type { FilePort } from '@debris/client/ports/files';
import type { Report } from '@debris/core/reports/report';
import { SECOND } from '@debris/core/time';

const PrepareDownload = graphql(`
  mutation PrepareDownload($projectId: UUID!, $report: JSON!) {
    file: prepareDownload(projectId: $projectId, report: $report) {
      id
      name
      path
    }
  }
`);

const GetDownloadProgress = graphql(`
  query GetDownloadProgress($projectId: UUID!, $id: UUID!) {
    download(projectId: $projectId, id: $id) {
      state
      done
      total
      message
    }
  }
`);

const CancelDownload = graphql(`
  mutation CancelDownload($projectId: UUID!, $id: UUID!) {
    cancelDownload(projectId: $projectId, id: $id)
  }
`);

export interface ActiveDownload {
  name: string;
  /** Null until the server reports a total. */
  percent: number | null;
  /** Bytes written to disk. Always 0 in a browser. */
  bytes: number;
  cancel(): Promise<unknown>;
}

interface ReportRequest {
  client: Client;
  files: FilePort;
  projectId: string;
  report: Report;
  onProgress?(download: ActiveDownload): void;
}

const INITIAL_POLL_DELAY_MS = 150;
const MAX_POLL_DELAY_MS = SECOND;
/** Consecutive transient poll errors to tolerate, since a transfer can survive a brief outage. */
const MAX_POLL_FAILURES = 15;

const isTransientError = (error: unknown) =>
  error instanceof ClientError && ['OFFLINE', 'UNAVAILABLE'].includes(error.code);

/**
 * Resolves to the file name once the server has sent the whole file, or to null if it is cancelled.
 * Browsers expose no download events to a page, so the state is polled from the server.
 */
export async function fetchReport({ client, files, projectId, report, onProgress }: ReportRequest) {
  const { api, ports } = client;
  const { id, name, path } = (await api.mutate(PrepareDownload, { projectId, report })).file;
  const cancel = () => api.mutate(CancelDownload, { projectId, id });
  const transfer = { bytes: 0, failed: false };
  const transferFinished = files
    .download({ url: api.url(path), name, onProgress: (bytes) => (transfer.bytes = bytes) })
    .catch(() => (transfer.failed = true));

  let pollFailures = 0;
  for (let delay = INITIAL_POLL_DELAY_MS; ; delay = Math.min(2 * delay, MAX_POLL_DELAY_MS)) {
    await waitForDelay(ports.clock, delay);
    const response = await api
      .query(GetDownloadProgress, { projectId, id })
      .catch((error: unknown) => {
        pollFailures++;
        if (!isTransientError(error) || transfer.failed || pollFailures > MAX_POLL_FAILURES)
          throw error;
      });
    if (!response) continue;
    pollFailures = 0;

    const { state, done, total, message } = response.download;
    if (state === 'cancelled') return null;
    if (message) throw new Error(message);
    if (state === 'sent') await transferFinished;
    if (transfer.failed) {
      throw new Error('The file could not be saved. Check your signal and free space.');
    }
    if (state === 'sent') return name;
    const percent = total > 0 ? Math.min(99, Math.floor((100 * done) / total)) : null;
    onProgress?.({ name, percent, bytes: transfer.bytes, cancel });
  }
}
