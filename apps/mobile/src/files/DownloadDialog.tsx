import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import { ApiError, type DownloadedFile, type DownloadProgress } from '../api';
import type { OnProgress } from '../api/download';
import { Banner, Dialog, PanelRow, Progress, Stack, Text } from '../components';
import { formatCount } from '../locales';
import { saveFile } from './saveFile';

const FORMAT_ICONS = { pdf: 'file', zip: 'file', xlsx: 'chart', csv: 'list' } as const;
type FileFormat = keyof typeof FORMAT_ICONS;

interface OfferedFormat<Format = FileFormat> {
  format: Format;
  name: string;
  about: string;
  /** What the server is doing until the file starts to arrive. */
  making: string;
}

/** How long the server needs is unknown, so only the download has a bar. */
function ExportProgress({
  format,
  making,
  progress,
}: OfferedFormat & { progress?: DownloadProgress }): ReactNode {
  const inKb = (bytes: number): string => formatCount(Math.ceil(bytes / 1000));
  // A ZIP arrives while it is being written, so it has one step.
  const isMaking = !progress || format === 'zip';
  const step = isMaking ? making : t('settlement.exports.downloading');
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

interface DownloadDialogProps<Format> {
  title: string;
  subtitle?: string;
  formats: OfferedFormat<Format>[];
  fetchExport: (format: Format, onProgress: OnProgress) => Promise<DownloadedFile>;
  onClose: () => void;
}

/** Offers one file in several formats, and saves or shares the one that is chosen. */
export function DownloadDialog<Format extends FileFormat>(props: DownloadDialogProps<Format>): ReactNode {
  const { title, subtitle, formats, fetchExport, onClose } = props;
  const [preparing, setPreparing] = useState<Format>();
  const [progress, setProgress] = useState<DownloadProgress>();
  const [outcome, setOutcome] = useState<{ tone: 'success' | 'danger'; message: string }>();

  const underWay = formats.find(({ format }) => format === preparing);

  // The dialog stays open: iOS cannot show the share sheet over one that is closing.
  async function download(format: Format): Promise<void> {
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
      {subtitle && <Text color="muted">{subtitle}</Text>}
      <Stack gap="none">
        {formats.map(({ format, name, about }) => (
          <PanelRow
            key={format}
            icon={FORMAT_ICONS[format]}
            label={name}
            detail={about}
            value={
              format === preparing && <ActivityIndicator aria-label={t('settlement.exports.preparing')} />
            }
            disabled={!!preparing && format !== preparing}
            onPress={() => preparing ?? download(format)}
          />
        ))}
      </Stack>
      {underWay && <ExportProgress {...underWay} progress={progress} />}
      {outcome && <Banner {...outcome} />}
    </Dialog>
  );
}
