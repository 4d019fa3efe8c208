import { ratingText } from '@debris/core/tickets/value-text';
import { formatDateTime } from '@debris/core/time';
import type { Truck } from '@debris/core/trucks/truck';
import Flag from 'lucide-react-native/icons/flag';
import { useProject } from '../app/use-data';
import { Badge } from '../kit/badge';
import { Ruled, Section } from '../kit/layout';
import { ListRow } from '../kit/list-row';
import { useNav } from '../navigation/route';

export function OtherCertifications({ truck }: { truck: Truck }) {
  const nav = useNav();
  const { timeZone } = useProject();
  const others = truck.certifications.filter((each) => each !== truck.current).reverse();
  if (others.length === 0) return null;
  return (
    <Section title="Other certifications">
      <Ruled>
        {others.map(({ truckId, certificationId, ...other }) => (
          <ListRow
            key={certificationId}
            title={ratingText(other)}
            detail={formatDateTime(other.certifiedAt, timeZone)}
            aside={
              other.findings.length > 0 && (
                <Badge tone="amber" icon={Flag} label={other.held ? 'Held' : 'Flagged'} />
              )
            }
            onPress={() => nav.navigate('Certification', { truckId, certificationId })}
          />
        ))}
      </Ruled>
    </Section>
  );
}
