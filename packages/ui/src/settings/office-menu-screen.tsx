import { useCan } from '../app/use-session';
import { Screen } from '../kit/screen';
import { Menu } from '../navigation/menu';

export function OfficeMenuScreen() {
  const can = useCan();
  return (
    <Screen>
      <Menu of="office" />
      {/* An auditor has no Manage, but may read some of its pages. */}
      {!can('manage') && <Menu of="manage" />}
    </Screen>
  );
}
