import { formatMonth, type Month } from '@facility/domain/calendar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import { ApiError, type DownloadProgress } from '../../../api';
import { useFetchExport, type ExportFormat } from '../../../api/statements';
import {
  Banner,
  Button,
  Dialog,
  PanelRow,
  Progress,
  Stack,
  Text,
  type ButtonProps,
} from '../../../components';
import { formatCount } from '../../../locales';
import { saveFile } from './saveFile';

const FORMAT_ICONS = { pdf: 'file', zip: 'file', xlsx: 'chart', csv: 'list' } as const;

interface ExportProps {
  month: Month;
  /** Absent for the whole month. */
  payee?: { instructorId: string; instructorName: string };
}

/** How long the server needs is unknown, so only the download has a bar. */
function ExportProgress({
  format,
  progress,
}: {
  format: ExportFormat;
  progress?: DownloadProgress;
}): ReactNode {
  const { t } = useTranslation();
  const inKb = (bytes: number): string => formatCount(Math.ceil(bytes / 1000));
  // A ZIP arrives while it is being written, so it has one step.
  const isMaking = !progress || format === 'zip';
  const step = t(isMaking ? `settlement.exports.formats.${format}.making` : 'settlement.exports.downloading');
  return (
    <Stack gap="xs">
      <Text variant="small" aria-live="polite">
        {step}
      </Text>
      {!!progress?.total && <Progress label={step} value={progress.received} max={progress.total} />}
      {progress && (
        <Text variant="small" color="muted">
          {t(progress.total ? 'settlement.exports.receivedOf' : 'settlement.exports.received', {
            received: inKb(progress.received),
            total: inKb(progress.total),
          })}
        </Text>
      )}
    </Stack>
  );
}

function ExportDialog({ month, payee, onClose }: ExportProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const fetchExport = useFetchExport(month, payee?.instructorId);
  const [preparing, setPreparing] = useState<ExportFormat>();
  const [progress, setProgress] = useState<DownloadProgress>();
  const [outcome, setOutcome] = useState<{ tone: 'success' | 'danger'; message: string }>();
  const formats: ExportFormat[] = [payee ? 'pdf' : 'zip', 'xlsx', 'csv'];

  // The dialog stays open: iOS cannot show the share sheet over one that is closing.
  async function download(format: ExportFormat): Promise<void> {
    setPreparing(format);
    setProgress(undefined);
    setOutcome(undefined);
    try {
      const file = await fetchExport(format, setProgress);
      await saveFile(file);
      setOutcome({ tone: 'success', message: t('settlement.exports.done', { name: file.fileName }) });
    } catch (error) {
      const message = error instanceof ApiError ? error.message : t('settlement.exports.failed');
      setOutcome({ tone: 'danger', message });
    } finally {
      setPreparing(undefined);
    }
  }

  return (
    <Dialog title={t('settlement.exports.title', { month: formatMonth(month) })} onClose={onClose}>
      {payee && <Text color="muted">{payee.instructorName}</Text>}
      <Stack gap="none">
        {formats.map((format) => (
          <PanelRow
            key={format}
            icon={FORMAT_ICONS[format]}
            label={t(`settlement.exports.formats.${format}.name`)}
            detail={t(`settlement.exports.formats.${format}.about`)}
            value={
              format === preparing && <ActivityIndicator aria-label={t('settlement.exports.preparing')} />
            }
            disabled={!!preparing && format !== preparing}
            onPress={() => preparing ?? download(format)}
          />
        ))}
      </Stack>
      {preparing && <ExportProgress format={preparing} progress={progress} />}
      {outcome && <Banner {...outcome} />}
    </Dialog>
  );
}

export function ExportButton({ kind, ...subject }: ExportProps & Pick<ButtonProps, 'kind'>): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        kind={kind}
        icon="download"
        label={t(subject.payee ? 'settlement.exports.statement' : 'settlement.exports.month')}
        onPress={() => setOpen(true)}
      />
      {open && <ExportDialog {...subject} onClose={() => setOpen(false)} />}
    </>
  );
}
