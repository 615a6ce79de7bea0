import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFetchTable } from '../../api/imports';
import { PanelRow } from '../../components';
import { DownloadDialog } from '../../files/DownloadDialog';
import type { IconName } from '../../theme';

interface DownloadRowProps {
  icon: IconName;
  label: string;
  detail: string;
  /** The file's, under the facility. */
  path: string;
  formats?: ('xlsx' | 'csv')[];
}

export function DownloadRow({ path, formats = ['xlsx', 'csv'], ...row }: DownloadRowProps): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const fetchExport = useFetchTable(path);
  return (
    <>
      <PanelRow {...row} onPress={() => setOpen(true)} />
      {open && (
        <DownloadDialog
          title={row.label}
          formats={formats.map((format) => ({
            format,
            name: t(`moving.formats.${format}.name`),
            about: t(`moving.formats.${format}.about`),
            making: t('moving.making'),
          }))}
          fetchExport={fetchExport}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
