import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMyFacilities } from '../../api/myFacilities';
import { IconTile, ListPage, Row } from '../../components';
import { useNav } from '../../navigation';

export function MyFacilitiesScreen(): ReactNode {
  const { t } = useTranslation();
  const { go } = useNav();
  return (
    <ListPage
      title={t('leaving.title')}
      query={useMyFacilities()}
      keyOf={({ facilityId }) => facilityId}
      sectionOf={({ left }) => t(left ? 'leaving.left' : 'leaving.current')}
      renderItem={({ facilityId, name, left }) => (
        <Row
          leading={<IconTile name={left ? 'signOut' : 'facility'} />}
          title={name}
          facts={[t(left ? 'leaving.leftHint' : 'leaving.currentHint')]}
          onPress={() => go('MyFacility', { facilityId })}
        />
      )}
      empty={{ icon: 'facility', title: t('leaving.none'), message: t('leaving.noneHint') }}
    />
  );
}
