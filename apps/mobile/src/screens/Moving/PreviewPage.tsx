import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useConfirmImport,
  useDiscardDraft,
  useImportRows,
  type Import,
  type Preview,
  type RowList,
} from '../../api/imports';
import {
  Banner,
  Button,
  Inline,
  ListPage,
  Panel,
  PanelRow,
  Segmented,
  Stack,
  Text,
  toastError,
} from '../../components';
import { joinFacts } from '../../locales';
import { useNav } from '../../navigation';
import { DownloadRow } from './DownloadRow';
import { ImportCounts } from './ImportCounts';
import { ChoicesDialog, ColumnsDialog, headingOf } from './previewDialogs';
import { PreviewRow } from './PreviewRow';

interface PreviewProps {
  draft: Import;
  preview: Preview;
}

const openQuestions = ({ questions }: Preview): Preview['questions'] =>
  questions.filter(({ answer }) => answer === null);

function Overview({
  draft,
  preview,
  onOpen,
}: PreviewProps & { onOpen: (dialog: 'choices' | 'columns') => void }): ReactNode {
  const { t } = useTranslation();
  const open = openQuestions(preview);
  const unused = joinFacts(preview.columns.map((column, index) => !column.field && headingOf(column, index)));
  const classless = joinFacts(
    preview.newPassTypes.map(({ name, classTypeIds }) => classTypeIds.length === 0 && name),
  );
  return (
    <>
      {open[0] && (
        <Banner
          tone="warning"
          title={t('moving.preview.questions', { count: open.length })}
          message={open[0].message}
          action={<Button compact label={t('moving.preview.answer')} onPress={() => onOpen('choices')} />}
        />
      )}
      <ImportCounts {...draft} />
      {classless !== '' && (
        <Banner tone="warning" message={t('moving.preview.noClass', { names: classless })} />
      )}
      <Panel>
        <PanelRow
          icon="list"
          label={t('moving.preview.columns')}
          detail={
            unused ? t('moving.preview.columnsUnused', { names: unused }) : t('moving.preview.allColumnsUsed')
          }
          onPress={() => onOpen('columns')}
        />
        <PanelRow
          icon="settings"
          label={t('moving.preview.choices')}
          detail={t('moving.preview.choicesDetail')}
          onPress={() => onOpen('choices')}
        />
        {draft.counts.problems > 0 && (
          <DownloadRow
            icon="download"
            label={t('moving.preview.downloadProblems')}
            detail={t('moving.preview.downloadProblemsDetail')}
            path={`imports/${draft.id}/problems`}
            formats={['csv']}
          />
        )}
      </Panel>
    </>
  );
}

function Decision({ draft: { id, counts }, preview }: PreviewProps): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const [confirm, discard] = [useConfirmImport(id), useDiscardDraft(id)];
  const isEmpty = counts.newMembers + counts.newPasses === 0;
  const obstacle = openQuestions(preview).length > 0 ? 'answerFirst' : isEmpty && 'nothingNew';
  return (
    <Stack gap="xs">
      {obstacle && (
        <Text variant="small" color="muted" align="center">
          {t(`moving.preview.${obstacle}`)}
        </Text>
      )}
      <Inline>
        <Button
          grow
          label={t('moving.preview.discard')}
          busy={discard.isPending}
          onPress={() => discard.mutate(undefined, { onSuccess: () => nav.back(), onError: toastError })}
        />
        <Button
          grow
          kind="main"
          label={t('moving.preview.confirm')}
          disabled={!!obstacle}
          busy={confirm.isPending}
          onPress={() => confirm.mutate({ revision: preview.revision }, { onError: toastError })}
        />
      </Inline>
    </Stack>
  );
}

export function PreviewPage({ draft, preview }: PreviewProps): ReactNode {
  const { t } = useTranslation();
  const [dialog, setDialog] = useState<'choices' | 'columns'>();
  const [chosen, setChosen] = useState<RowList>('rows');
  const { toCheck } = draft.counts;
  const list = toCheck > 0 ? chosen : 'rows';
  const dialogProps = { importId: draft.id, preview, onClose: () => setDialog(undefined) };
  return (
    <>
      <ListPage
        title={t('moving.preview.title')}
        subtitle={draft.fileName}
        help={t('moving.help')}
        query={useImportRows(draft.id, preview.revision, list)}
        keyOf={({ row }) => String(row)}
        renderItem={(row) => <PreviewRow row={row} />}
        empty={{ icon: 'list', title: t('moving.preview.noRows'), message: t('moving.preview.noRowsHint') }}
        top={
          <Stack>
            <Overview draft={draft} preview={preview} onOpen={setDialog} />
            {toCheck > 0 && (
              <Segmented<RowList>
                label={t('moving.preview.show')}
                options={[
                  { value: 'rows', label: t('moving.preview.allRows') },
                  { value: 'toCheck', label: t('moving.preview.toCheck', { count: toCheck }) },
                ]}
                value={list}
                onChange={setChosen}
              />
            )}
          </Stack>
        }
        footer={<Decision draft={draft} preview={preview} />}
      />
      {dialog === 'choices' && <ChoicesDialog {...dialogProps} />}
      {dialog === 'columns' && <ColumnsDialog {...dialogProps} />}
    </>
  );
}
