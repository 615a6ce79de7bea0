import { type Month } from '@facility/domain/calendar';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { useFetchExport, type ExportFormat } from '../../../api/statements';
import { Button, type ButtonProps } from '../../../components';
import { DownloadDialog } from '../../../files/DownloadDialog';
import { formatMonth } from '../../../locales';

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

export function ExportButton({ kind, ...subject }: ExportProps & Pick<ButtonProps, 'kind'>): ReactNode {
  const [open, setOpen] = useState(false);
  const { part, label, title, formats } = offerOf(subject);
  const fetchExport = useFetchExport(subject.month, part);
  return (
    <>
      <Button kind={kind} icon="download" label={label} onPress={() => setOpen(true)} />
      {open && (
        <DownloadDialog
          title={title}
          subtitle={subject.payee?.instructorName}
          formats={formats.map(({ format, about }) => ({
            format,
            about,
            name: t(`settlement.exports.formats.${format}.name`),
            making: t(`settlement.exports.formats.${format}.making`),
          }))}
          fetchExport={fetchExport}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
