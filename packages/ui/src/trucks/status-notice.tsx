import { FINDINGS } from '@debris/core/findings/table';
import { memberName } from '@debris/core/setup/row-names';
import { formatDate } from '@debris/core/time';
import { hasExpired, revocationAt, type Truck } from '@debris/core/trucks/truck';
import { useSetup } from '../app/use-data';
import { useNow } from '../app/use-now';
import { Notice } from '../kit/notice';

/** Why a truck cannot haul, if it cannot. */
export function StatusNotice({ truck }: { truck: Truck }) {
  const setup = useSetup();
  const now = useNow();
  const revocation = revocationAt(truck, Infinity);
  if (revocation) {
    const day = formatDate(revocation.at, setup.project.timeZone);
    return (
      <Notice
        tone="red"
        title={FINDINGS.truckRevoked.title}
        message={`${memberName(setup, revocation.by)}, ${day}: ${revocation.reason}`}
      />
    );
  }
  if (!hasExpired(truck.current, now)) return null;
  return (
    <Notice
      tone="red"
      title={FINDINGS.truckExpired.title}
      message="It cannot be loaded until it is recertified."
    />
  );
}
