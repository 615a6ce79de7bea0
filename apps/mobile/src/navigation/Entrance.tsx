import { useLayoutEffect, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { signOut, useLocaleSync, useProfileSync } from '../api/account';
import { Button, Missing, Page } from '../components';
import { useSession, ViewerContext, workplacesFor } from '../session';
import { forgetAddress } from './address';
import { GuestNavigator, KioskNavigator, Navigator } from './Navigator';

function SignedIn({ children }: { children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const query = useProfileSync();
  useLocaleSync(query.data?.locale);
  const { profile, role, chosenFacilityId } = useSession();
  const viewer = useMemo(() => {
    if (!profile || !role) return undefined;
    const places = workplacesFor(profile, role);
    return {
      profile,
      role,
      facility: places.find((place) => place.facilityId === chosenFacilityId) ?? places[0],
    };
  }, [profile, role, chosenFacilityId]);

  // Another role or facility starts at its home: the old navigator goes, then the address, then a new one comes.
  const standing = viewer && `${viewer.role} ${viewer.facility?.facilityId} ${viewer.facility?.deskOnly}`;
  const [shownStanding, setShownStanding] = useState(standing);
  useLayoutEffect(() => {
    if (standing === shownStanding) return;
    if (shownStanding) forgetAddress();
    // eslint-disable-next-line react-hooks/set-state-in-effect -- the new navigator must wait for the address
    setShownStanding(standing);
  }, [standing, shownStanding]);

  if (!viewer || standing !== shownStanding) {
    return (
      query.error && (
        <Page title={t('common.appName')}>
          <Missing query={query} />
          <Button kind="quiet" label={t('account.signOut')} onPress={signOut} />
        </Page>
      )
    );
  }
  return (
    <ViewerContext value={viewer}>
      <Navigator>{children}</Navigator>
    </ViewerContext>
  );
}

/** Signing in swaps the navigator and leaves the address, so the user lands where they were. */
export function Entrance({ children }: { children?: ReactNode }): ReactNode {
  const { tokens, kiosk, epoch } = useSession();
  if (kiosk) return <KioskNavigator />;
  return tokens ? <SignedIn key={epoch}>{children}</SignedIn> : <GuestNavigator key={epoch} />;
}
