import type { Report } from '@debris/core/reports/report';
import { useClient, usePorts } from '../app/client-context';
import { useProject } from '../app/use-data';
import { fetchReport, type ActiveDownload } from './fetch-report';

export function useFetchReport() {
  const client = useClient();
  const { files } = usePorts();
  const projectId = useProject().id;
  return async (report: Report, onProgress?: (activeDownload: ActiveDownload) => void) => {
    // Reports are built from server data, so pending local changes are pushed first.
    if (client.sync.store.getState().pending > 0) await client.sync.syncNow();
    return fetchReport({ client, files, projectId, report, onProgress });
  };
}
