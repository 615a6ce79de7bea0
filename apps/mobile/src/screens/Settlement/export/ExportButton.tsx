import { formatMonth, type Month } from '@facility/domain/calendar';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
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
  /** With neither of these, it is the whole month. */
  payee?: { instructorId: string; instructorName: string };
  table?: 'transfers' | 'year';
}

function offerOf({ month, payee, table }: ExportProps): {
  part: string;
  label: string;
  title: string;
  formats: { format: ExportFormat; about: string }[];
} {
  if (table) {
    const label = t(`payout.${table}.export`);
    const formats = (['xlsx', 'csv'] as const).map((format) => ({
      format,
      about: t(`payout.${table}.${format}`),
    }));
    return { part: `/${table}`, label, title: label, formats };
  }
  return {
    part: payee ? `/statements/${payee.instructorId}` : '',
    label: t(payee ? 'settlement.exports.statement' : 'settlement.exports.month'),
    title: t('settlement.exports.title', { month: formatMonth(month) }),
    formats: ([payee ? 'pdf' : 'zip', 'xlsx', 'csv'] as const).map((format) => ({
      format,
      about: t(`settlement.exports.formats.${format}.about`),
    })),
  };
}

/** How long the server needs is unknown, so only the download has a bar. */
function ExportProgress({
  format,
  progress,
}: {
  format: ExportFormat;
  progress?: DownloadProgress;
}): ReactNode {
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

function ExportDialog({ onClose, ...subject }: ExportProps & { onClose: () => void }): ReactNode {
  const { month, payee } = subject;
  const { part, title, formats } = offerOf(subject);
  const fetchExport = useFetchExport(month, part);
  const [preparing, setPreparing] = useState<ExportFormat>();
  const [progress, setProgress] = useState<DownloadProgress>();
  const [outcome, setOutcome] = useState<{ tone: 'success' | 'danger'; message: string }>();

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
    <Dialog title={title} onClose={onClose}>
      {payee && <Text color="muted">{payee.instructorName}</Text>}
      <Stack gap="none">
        {formats.map(({ format, about }) => (
          <PanelRow
            key={format}
            icon={FORMAT_ICONS[format]}
            label={t(`settlement.exports.formats.${format}.name`)}
            detail={about}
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
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button kind={kind} icon="download" label={offerOf(subject).label} onPress={() => setOpen(true)} />
      {open && <ExportDialog {...subject} onClose={() => setOpen(false)} />}
    </>
  );
}
