import { formatMonth, type Month } from '@facility/domain/calendar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import { ApiError } from '../../../api';
import { useFetchExport, type ExportFormat } from '../../../api/statements';
import { Banner, Button, Dialog, PanelRow, Stack, Text, type ButtonProps } from '../../../components';
import { saveFile } from './saveFile';

const FORMAT_ICONS = { pdf: 'file', xlsx: 'chart', csv: 'list' } as const;

interface ExportProps {
  month: Month;
  /** Absent for the whole month. */
  payee?: { instructorId: string; instructorName: string };
}

function ExportDialog({ month, payee, onClose }: ExportProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const fetchExport = useFetchExport(month, payee?.instructorId);
  const [preparing, setPreparing] = useState<ExportFormat>();
  const [failure, setFailure] = useState<string>();
  const formats: ExportFormat[] = payee ? ['pdf', 'xlsx', 'csv'] : ['xlsx', 'csv'];

  // The dialog stays open: iOS cannot show the share sheet over one that is closing.
  async function download(format: ExportFormat): Promise<void> {
    setPreparing(format);
    setFailure(undefined);
    try {
      await saveFile(await fetchExport(format));
    } catch (error) {
      setFailure(error instanceof ApiError ? error.message : t('settlement.exports.failed'));
    } finally {
      setPreparing(undefined);
    }
  }

  return (
    <Dialog title={t('settlement.exports.title', { month: formatMonth(month) })} onClose={onClose}>
      <Text color="muted">{payee?.instructorName ?? t('settlement.exports.pdfHint')}</Text>
      <Stack gap="none">
        {formats.map((format) => (
          <PanelRow
            key={format}
            icon={FORMAT_ICONS[format]}
            label={t(`settlement.exports.formats.${format}.name`)}
            detail={t(
              format === preparing
                ? 'settlement.exports.preparing'
                : `settlement.exports.formats.${format}.about`,
            )}
            value={
              format === preparing && <ActivityIndicator aria-label={t('settlement.exports.preparing')} />
            }
            disabled={!!preparing && format !== preparing}
            onPress={() => preparing ?? download(format)}
          />
        ))}
      </Stack>
      {!!failure && <Banner tone="danger" message={failure} />}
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
