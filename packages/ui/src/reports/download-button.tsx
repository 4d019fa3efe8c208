import type { Report } from '@debris/core/reports/report';
import { useIsFocused } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import { useEffect, useRef, useState } from 'react';
import { Button, type ButtonProps } from '../kit/button';
import { useDialogs } from '../kit/dialogs';
import { messageOf } from '../kit/failure';
import { Notice } from '../kit/notice';
import type { Tone } from '../kit/theme';
import { DownloadProgress } from './download-progress';
import type { ActiveDownload } from './fetch-report';
import { useFetchReport } from './use-fetch-report';

interface Props extends Pick<ButtonProps, 'label' | 'kind'> {
  /** Null disables the button, for example while a parameter is missing. */
  report: Report | null;
}

interface Outcome {
  tone: Tone;
  title: string;
  message?: string;
}

/** Shows a progress bar during the download, and its outcome afterwards. */
export function DownloadButton({ report, ...button }: Props) {
  const fetchReport = useFetchReport();
  const [activeDownload, setActiveDownload] = useState<ActiveDownload | null>(null);
  const [outcome, setOutcome] = useState<Outcome | null>(null);

  const dialogs = useDialogs();
  const isFocused = useIsFocused();
  const isVisible = useRef(false);
  useEffect(() => {
    isVisible.current = isFocused;
    return () => {
      isVisible.current = false;
    };
  }, [isFocused]);

  async function startDownload(request: Report) {
    setOutcome(null);
    try {
      const name = await fetchReport(request, setActiveDownload);
      setOutcome(
        name
          ? { tone: 'green', title: 'Downloaded', message: name }
          : { tone: 'blue', title: 'Cancelled' },
      );
    } catch (error) {
      const failure = { title: 'Not downloaded', message: messageOf(error) };
      // A download continues after the user closes the sheet or leaves the screen.
      if (isVisible.current) setOutcome({ ...failure, tone: 'red' });
      else void dialogs.tell({ ...failure, danger: true });
    } finally {
      setActiveDownload(null);
    }
  }

  if (activeDownload) return <DownloadProgress {...activeDownload} />;
  return (
    <>
      {outcome && <Notice {...outcome} />}
      <Button
        {...button}
        icon={Download}
        disabled={!report}
        onPress={() => report && startDownload(report)}
      />
    </>
  );
}
