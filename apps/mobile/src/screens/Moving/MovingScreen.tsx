import { MAX_FILE_BYTES, MAX_FILE_MEGABYTES } from '@facility/domain/imports/limits';
import { invalid } from '@facility/domain/refusal';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError, messageOf } from '../../api';
import { useImports, useUploadFile, type ImportSummary } from '../../api/imports';
import { Banner, Button, Page, Panel, Row, Section, ShowMore, Stack, Text } from '../../components';
import { pickFile } from '../../files/pickFile';
import { formatDay } from '../../locales';
import { words } from '../../locales/words';
import { useNav } from '../../navigation';
import { useFacility } from '../../session';
import { Standing } from '../Facility/Standing';
import { DownloadRow } from './DownloadRow';

const TABLES = [
  ['members', 'members'],
  ['passes', 'membership'],
  ['bookings', 'booking'],
  ['payments', 'receipt'],
] as const;

const TOO_LARGE = invalid({ code: 'invalidInput.fileSize', megabytes: MAX_FILE_MEGABYTES });

function ChooseFile(): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const { approval, closed } = useFacility();
  const upload = useUploadFile();
  const [problem, setProblem] = useState<string>();

  async function choose(): Promise<void> {
    setProblem(undefined);
    try {
      const picked = await pickFile(MAX_FILE_BYTES);
      if (!picked) return;
      if (picked.base64 === null) return setProblem(TOO_LARGE.wordedIn(words));
      const { id } = await upload.mutateAsync({ fileName: picked.fileName, base64: picked.base64 });
      // Or the file would stay in memory with the request.
      upload.reset();
      nav.go('Import', { importId: id });
    } catch (error) {
      setProblem(error instanceof ApiError ? messageOf(error) : t('moving.unreadable'));
    }
  }

  const isBarred = approval !== 'approved' || closed;
  return (
    <Stack>
      <Text color="muted">{t('moving.importHint')}</Text>
      {isBarred && <Standing />}
      <Button
        kind="main"
        icon="file"
        label={t(upload.isPending ? 'moving.reading' : 'moving.choose')}
        busy={upload.isPending}
        disabled={isBarred}
        onPress={() => void choose()}
      />
      {problem && <Banner tone="danger" message={problem} />}
    </Stack>
  );
}

function EarlierImport({ id, fileName, day, state, counts }: ImportSummary): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  return (
    <Row
      title={fileName}
      facts={[
        formatDay(day),
        state !== 'undone' && t('moving.memberCount', { count: counts.newMembers }),
        state !== 'undone' && t('moving.passCount', { count: counts.newPasses }),
      ]}
      pill={{ label: t(`moving.states.${state}`), tone: state === 'done' ? 'success' : 'neutral' }}
      onPress={() => nav.go('Import', { importId: id })}
    />
  );
}

export function MovingScreen(): ReactNode {
  const { t } = useTranslation();
  const earlier = useImports();
  return (
    <Page title={t('moving.title')} help={t('moving.help')}>
      <Section title={t('moving.importTitle')}>
        <ChooseFile />
        <Panel>
          <DownloadRow
            icon="download"
            label={t('moving.template')}
            detail={t('moving.templateDetail')}
            path="import-template"
          />
        </Panel>
      </Section>
      <Section title={t('moving.exportTitle')}>
        <Panel>
          {TABLES.map(([table, icon]) => (
            <DownloadRow
              key={table}
              icon={icon}
              label={words.exports.tables[table]}
              detail={t(`moving.exports.${table}`)}
              path={`exports/${table}`}
            />
          ))}
        </Panel>
      </Section>
      {!!earlier.data?.length && (
        <Section title={t('moving.earlier')}>
          {earlier.data.map((one) => (
            <EarlierImport key={one.id} {...one} />
          ))}
          <ShowMore query={earlier} />
        </Section>
      )}
    </Page>
  );
}
