import { useState, type ReactNode } from 'react';
import { useSession } from '../../session';
import { FrontDesk } from './FrontDesk';
import { KioskSetup } from './KioskSetup';
import { StaffSignIn } from './StaffSignIn';

/** For an operator, the way into kiosk mode. In kiosk mode, the only screen there is. */
export function KioskScreen(): ReactNode {
  const kiosk = useSession((session) => session.kiosk);
  const [isLeaving, setLeaving] = useState(false);
  if (!kiosk) return <KioskSetup />;
  if (isLeaving) return <StaffSignIn onBack={() => setLeaving(false)} />;
  return <FrontDesk facilityName={kiosk.facilityName} onLeave={() => setLeaving(true)} />;
}
