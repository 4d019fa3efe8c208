import { Screen } from '../kit/screen';
import { Menu } from '../navigation/menu';

export function OfficeMenuScreen() {
  return (
    <Screen>
      <Menu of="office" />
    </Screen>
  );
}
