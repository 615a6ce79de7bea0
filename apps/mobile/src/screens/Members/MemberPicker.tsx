import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMemberNames, type MemberName } from '../../api/members';
import { Missing, Text, useDebounced } from '../../components';
import { loadMore } from '../../components/page/ListPage';
import { PickerDialog } from '../../forms';

interface MemberPickerProps {
  title: string;
  chosenId?: string;
  /** Members who cannot be chosen here. */
  exceptIds?: readonly string[];
  onPick: (member: MemberName) => void;
  /** Offers to add someone who is not a member yet, and gets what was typed. */
  onAdd?: (typed: string) => void;
  onClose: () => void;
}

/** A dialog that searches the facility's members. For an instructor it searches names only. */
export function MemberPicker(props: MemberPickerProps): ReactNode {
  const { title, chosenId, exceptIds, onPick, onAdd, onClose } = props;
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const search = useDebounced(typed.trim());
  const query = useMemberNames(search);
  const members = query.data?.filter((member) => !exceptIds?.includes(member.id)) ?? [];
  return (
    <PickerDialog
      title={title}
      options={members.map(({ id, name, phoneLast4 }) => ({
        value: id,
        label: name,
        detail: phoneLast4 ? t('members.picker.phoneEnding', { digits: phoneLast4 }) : undefined,
      }))}
      chosen={chosenId ? [chosenId] : []}
      onSearch={setTyped}
      onEndReached={() => loadMore(query)}
      onAdd={onAdd}
      onClose={onClose}
      onPick={(id) => {
        const picked = members.find((member) => member.id === id);
        if (picked) onPick(picked);
      }}
      empty={
        query.data ? (
          <Text color="muted" align="center">
            {t(search ? 'members.noMatch' : 'members.picker.prompt')}
          </Text>
        ) : (
          <Missing query={query} />
        )
      }
    />
  );
}
