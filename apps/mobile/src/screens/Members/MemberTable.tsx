import type { MemberSort, SortOrder } from '@facility/domain/passes/memberStatus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { MemberRow } from '../../api/members';
import { Icon, Inline, Pill, Tappable, Text, type Choice } from '../../components';
import { PickerDialog } from '../../forms';
import { formatDay } from '../../locales';
import { corner, size, space, useTheme, type IconName } from '../../theme';
import { memberPill } from './memberPill';

/** From this window width there is room for every column. */
const ROOMY = 1200;

export const useIsRoomy = (): boolean => useWindowDimensions().width >= ROOMY;

export interface Sorting {
  sort: MemberSort;
  order: SortOrder;
}

/** Its first option leaves nobody out. */
export interface ColumnFilter {
  label: string;
  options: Choice<string | undefined>[];
  value: string | undefined;
  onChange: (value: string | undefined) => void;
}

type Column = 'name' | 'left' | 'lastDay' | 'joined' | 'level' | 'status';

function Heading(props: {
  column: Column;
  text: string;
  spoken: string;
  icon?: IconName;
  isSet: boolean;
  onPress: () => void;
}): ReactNode {
  const ink = props.isSet ? 'accent' : 'muted';
  return (
    <Tappable
      aria-label={props.spoken}
      onPress={props.onPress}
      style={[styles[props.column], styles.heading]}
    >
      <Text variant="label" color={ink} numberOfLines={1} style={styles.shrink}>
        {props.text}
      </Text>
      {props.icon && <Icon name={props.icon} size={12} color={ink} weight="bold" />}
    </Tappable>
  );
}

function FilterHeading({ column, filter }: { column: Column; filter: ColumnFilter }): ReactNode {
  const { label, options, value, onChange } = filter;
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value)?.label ?? label;
  return (
    <>
      <Heading
        column={column}
        text={value ? chosen : label}
        spoken={`${label}: ${chosen}`}
        icon="filter"
        isSet={!!value}
        onPress={() => setOpen(true)}
      />
      {open && (
        <PickerDialog
          title={label}
          options={options}
          chosen={[value]}
          onPick={(picked) => {
            setOpen(false);
            onChange(picked);
          }}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

interface TableHeadProps {
  sorting: Sorting;
  onSort: (sorting: Sorting) => void;
  status: ColumnFilter;
  /** Left out by a facility that has no levels. */
  level?: ColumnFilter;
}

/** Each heading sorts or filters its column. */
export function MemberTableHead({ sorting, onSort, status, level }: TableHeadProps): ReactNode {
  const { t } = useTranslation();
  const isRoomy = useIsRoomy();

  function sortHeading(sort: MemberSort): ReactNode {
    const isSet = sort === sorting.sort;
    const text = t(`members.table.${sort}`);
    const firstOrder = sort === 'joined' ? 'desc' : 'asc';
    const otherOrder = sorting.order === 'asc' ? 'desc' : 'asc';
    const arrow = sorting.order === 'asc' ? 'chevronUp' : 'chevronDown';
    return (
      <Heading
        column={sort}
        text={text}
        spoken={t(isSet ? `members.table.${sorting.order}` : 'members.table.sortBy', { column: text })}
        icon={isSet ? arrow : 'sort'}
        isSet={isSet}
        onPress={() => onSort({ sort, order: isSet ? otherOrder : firstOrder })}
      />
    );
  }

  return (
    <Inline style={styles.head}>
      {sortHeading('name')}
      {isRoomy && (
        <Text variant="label" color="muted" style={styles.left}>
          {t('members.table.left')}
        </Text>
      )}
      {sortHeading('lastDay')}
      {isRoomy && sortHeading('joined')}
      {level && <FilterHeading column="level" filter={level} />}
      <FilterHeading column="status" filter={status} />
    </Inline>
  );
}

interface TableRowProps {
  member: MemberRow;
  showsLevel: boolean;
  selected: boolean;
  onPress: () => void;
}

export function MemberTableRow({ member, showsLevel, selected, onPress }: TableRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const isRoomy = useIsRoomy();
  const { name, phoneText, pass, joinedOn, level, status } = member;
  const count = pass?.remainingSessions ?? null;
  const cell = (column: Column, text: string | null | false | undefined): ReactNode => (
    <Text variant="small" numberOfLines={1} style={styles[column]}>
      {text}
    </Text>
  );
  return (
    <Tappable
      aria-current={selected}
      onPress={onPress}
      style={[
        styles.row,
        { borderColor: colors.border },
        selected && { backgroundColor: tones.accent.ground },
      ]}
    >
      <View style={styles.name}>
        <Text variant="label" numberOfLines={1}>
          {name}
        </Text>
        {!!phoneText && (
          <Text variant="small" color="muted" numberOfLines={1}>
            {phoneText}
          </Text>
        )}
      </View>
      {isRoomy && cell('left', count !== null && t('members.sessionsLeft', { count }))}
      {cell('lastDay', pass && formatDay(pass.endsOn))}
      {isRoomy && cell('joined', joinedOn && formatDay(joinedOn))}
      {showsLevel && cell('level', level?.name)}
      <Inline style={styles.status}>
        <Pill {...memberPill(status)} />
      </Inline>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  // A toolbar keeps a gap under it, which here would cost the fifteenth row.
  head: { paddingHorizontal: space.sm, marginTop: -space.sm, marginBottom: -space.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.xs, minHeight: size.touch },
  shrink: { flexShrink: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.touch,
    paddingHorizontal: space.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderRadius: corner.control / 3,
  },
  name: { flex: 1, minWidth: 0 },
  left: { width: 64 },
  // Room for "2026년 12월 30일".
  lastDay: { width: 104 },
  joined: { width: 104 },
  level: { width: 64 },
  status: { width: 92 },
});
