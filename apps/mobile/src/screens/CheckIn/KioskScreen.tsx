import { useCallback, useState, type ReactNode } from 'react';
import { useKioskSync } from '../../api/checkIn';
import { useSession, type KioskSession } from '../../session/store';
import { FrontDesk } from './FrontDesk';
import { KioskSetup } from './KioskSetup';
import { StaffSignIn } from './StaffSignIn';
import { StoppedKiosk } from './StoppedKiosk';

function Kiosk({ kiosk }: { kiosk: KioskSession }): ReactNode {
  const [isLeaving, setLeaving] = useState(false);
  const stay = useCallback(() => setLeaving(false), []);
  useKioskSync();
  if (isLeaving) return <StaffSignIn kiosk={kiosk} onBack={stay} />;
  if (kiosk.hasStopped) return <StoppedKiosk kiosk={kiosk} onLeave={() => setLeaving(true)} />;
  return <FrontDesk facilityName={kiosk.facilityName} onLeave={() => setLeaving(true)} />;
}

/** For an operator, the way into kiosk mode. In kiosk mode, the only screen there is. */
export function KioskScreen(): ReactNode {
  const kiosk = useSession((session) => session.kiosk);
  return kiosk ? <Kiosk kiosk={kiosk} /> : <KioskSetup />;
}
