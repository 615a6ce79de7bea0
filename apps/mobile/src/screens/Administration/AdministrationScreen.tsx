import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ADMIN_LISTS, useAdminList, type AdminList } from '../../api/administration';
import { ListPage, SearchBox, Segmented, useDebounced } from '../../components';
import { FacilityRow } from './FacilityRow';
import { SubjectRow } from './SubjectRow';

export function AdministrationScreen(): ReactNode {
  const { t } = useTranslation();
  const [list, setList] = useState<AdminList>('waiting');
  const [search, setSearch] = useState('');
  const wanted = useDebounced(search);
  return (
    <ListPage
      title={t('administration.title')}
      help={t('administration.help')}
      toolbar={
        <>
          <Segmented
            label={t('administration.show')}
            options={ADMIN_LISTS.map((value) => ({ value, label: t(`administration.lists.${value}`) }))}
            value={list}
            onChange={setList}
          />
          {list === 'facilities' && (
            <SearchBox label={t('administration.search')} value={search} onChange={setSearch} />
          )}
        </>
      }
      query={useAdminList(list, wanted)}
      listKey={`${list} ${wanted}`}
      keyOf={(entry) => ('id' in entry ? entry.id : entry.subjectId)}
      renderItem={(entry) =>
        'kind' in entry ? <SubjectRow entry={entry} /> : <FacilityRow facility={entry} />
      }
      empty={{
        icon: 'shield',
        title: t(`administration.none.${list}`),
        message: t(`administration.noneHint.${list}`),
      }}
    />
  );
}
