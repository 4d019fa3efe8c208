import { codeOf, holds } from '@debris/core/findings/finding';
import { FINDINGS } from '@debris/core/findings/table';
import { subjectName, type Waiting } from '@debris/core/office/causes';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useSetup, useTrucks } from '../../app/use-data';
import { Ruled } from '../../kit/layout';
import { ListRow } from '../../kit/list-row';
import { useNav } from '../../navigation/route';
import { waitingText } from './use-queue';

/** `children` are further rows. */
export function CauseList({ waiting, children }: { waiting: Waiting[]; children?: ReactNode }) {
  const nav = useNav();
  const setup = useSetup();
  const trucks = useTrucks();
  return (
    <Ruled>
      {waiting.map(({ cause, ...size }) => (
        <ListRow
          key={cause}
          icon={holds(cause) ? CirclePause : Flag}
          title={FINDINGS[codeOf(cause)].title}
          detail={[waitingText(size), subjectName(cause, setup, trucks)]
            .filter(Boolean)
            .join(' · ')}
          onPress={() => nav.navigate('ReviewCause', { cause })}
        />
      ))}
      {children}
    </Ruled>
  );
}
