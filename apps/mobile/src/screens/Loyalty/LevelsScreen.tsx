import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCoupons, useLevels, type Coupon, type Level } from '../../api/loyalty';
import { ListPage, Panel, PanelRow, Pill } from '../../components';
import { CouponDialog } from './CouponDialog';
import { CouponRow } from './CouponRow';
import { LevelDialog } from './LevelDialog';

interface LevelCardProps {
  level: Level;
  coupons: Coupon[];
  onEdit: () => void;
  onIssue: () => void;
}

function LevelCard({ level, coupons, onEdit, onIssue }: LevelCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Panel>
      <PanelRow
        icon="level"
        label={level.name}
        detail={t('loyalty.earns', { rank: level.rank, pct: level.mileageRatePct })}
        value={level.archived && <Pill label={t('loyalty.archived')} />}
        onPress={onEdit}
      />
      {!level.archived && coupons.map((coupon) => <CouponRow key={coupon.id} coupon={coupon} />)}
      {!level.archived && (
        <PanelRow icon="add" label={t('loyalty.coupon.issueFor', { name: level.name })} onPress={onIssue} />
      )}
    </Panel>
  );
}

export function LevelsScreen(): ReactNode {
  const { t } = useTranslation();
  const coupons = useCoupons().data ?? [];
  const [editing, setEditing] = useState<Level | 'new'>();
  const [issuingFor, setIssuingFor] = useState<Level>();
  return (
    <ListPage
      title={t('loyalty.levels')}
      help={t('loyalty.help')}
      query={useLevels()}
      keyOf={(level) => level.id}
      renderItem={(level) => (
        <LevelCard
          level={level}
          coupons={coupons.filter((coupon) => coupon.levelId === level.id)}
          onEdit={() => setEditing(level)}
          onIssue={() => setIssuingFor(level)}
        />
      )}
      empty={{ icon: 'level', title: t('loyalty.none'), message: t('loyalty.noneHint') }}
      add={{ label: t('loyalty.add'), onPress: () => setEditing('new') }}
    >
      {editing && (
        <LevelDialog level={editing === 'new' ? undefined : editing} onClose={() => setEditing(undefined)} />
      )}
      {issuingFor && (
        <CouponDialog
          holder={{ levelId: issuingFor.id }}
          holderName={issuingFor.name}
          onClose={() => setIssuingFor(undefined)}
        />
      )}
    </ListPage>
  );
}
