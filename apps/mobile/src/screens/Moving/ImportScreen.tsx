import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasCode } from '../../api';
import { isUnderWay, useImport, usePassesOnHold, useUndoImport, type Import } from '../../api/imports';
import {
  Banner,
  Button,
  confirm,
  Empty,
  Page,
  Progress,
  Row,
  Section,
  ShowMore,
  Text,
  toastError,
  WhenLoaded,
} from '../../components';
import { useNav, type ScreenProps } from '../../navigation';
import { ImportCounts } from './ImportCounts';
import { PreviewPage } from './PreviewPage';

function PassesOnHold({ id, state }: Import): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const onHold = usePassesOnHold(id, state);
  if (!onHold.data?.length) return null;
  return (
    <Section title={t('moving.result.onHold')}>
      <Text color="muted">{t('moving.result.onHoldHint')}</Text>
      {onHold.data.map(({ membershipId, name, passName }) => (
        <Row
          key={membershipId}
          title={name}
          facts={[passName]}
          onPress={() => nav.go('PassDetail', { membershipId })}
        />
      ))}
      <ShowMore query={onHold} />
    </Section>
  );
}

function ResultPage(work: Import): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const { id, fileName, state, progress } = work;
  const undo = useUndoImport(id);
  const title = t(`moving.states.${state}`);

  async function askToUndo(): Promise<void> {
    const question = { title: t('moving.result.undoTitle'), message: t('moving.result.undoMessage') };
    if (await confirm({ ...question, confirmLabel: t('moving.result.undoConfirm'), danger: true })) {
      undo.mutate(undefined, { onError: toastError });
    }
  }

  return (
    <Page
      title={title}
      subtitle={fileName}
      footer={
        state === 'done' && (
          <Button kind="main" label={t('moving.result.seeMembers')} onPress={() => nav.go('Members')} />
        )
      }
    >
      <ImportCounts {...work} />
      {isUnderWay(state) && (
        <>
          <Progress
            label={title}
            value={Math.round(100 * (state === 'running' ? progress : 1 - progress))}
            max={100}
          />
          <Text color="muted">{t('moving.result.goesOn')}</Text>
        </>
      )}
      {state === 'done' && (
        <>
          {progress < 1 && <Banner tone="warning" message={t('moving.result.cutShort')} />}
          <PassesOnHold {...work} />
          <Button
            kind="danger"
            icon="refund"
            label={t('moving.result.undo')}
            busy={undo.isPending}
            onPress={askToUndo}
          />
        </>
      )}
    </Page>
  );
}

export function ImportScreen({ importId }: ScreenProps<'Import'>): ReactNode {
  const { t } = useTranslation();
  const query = useImport(importId);
  const title = t('moving.importTitle');
  if (hasCode(query.error, 'notFound')) {
    return (
      <Page title={title}>
        <Empty icon="file" title={t('moving.gone')} message={t('moving.goneHint')} />
      </Page>
    );
  }
  return (
    <WhenLoaded title={title} query={query}>
      {(work) =>
        work.preview ? <PreviewPage draft={work} preview={work.preview} /> : <ResultPage {...work} />
      }
    </WhenLoaded>
  );
}
