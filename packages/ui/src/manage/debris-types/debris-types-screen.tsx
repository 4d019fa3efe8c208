import Plus from 'lucide-react-native/icons/plus';
import { useSetup } from '../../app/use-data';
import { Button } from '../../kit/button';
import { Ruled } from '../../kit/layout';
import { ListRow } from '../../kit/list-row';
import { Screen } from '../../kit/screen';
import { Text } from '../../kit/text';
import { useNav } from '../../navigation/route';
import { NotApplied } from '../not-applied';
import { RowStatus } from '../row-status';

export function DebrisTypesScreen() {
  const nav = useNav();
  const types = [...useSetup().debrisTypes.values()].sort(
    (a, b) => Number(b.active) - Number(a.active) || a.code.localeCompare(b.code),
  );
  return (
    <Screen
      action={
        <Button
          kind="main"
          label="Add debris type"
          icon={Plus}
          onPress={() => nav.navigate('NewDebrisType')}
        />
      }
    >
      <NotApplied entity="debrisType" />
      <Text color="softInk">Monitors choose one of these for each ticket.</Text>
      <Ruled>
        {types.map((type) => (
          <ListRow
            key={type.id}
            title={type.code}
            detail={type.label}
            aside={<RowStatus {...type} />}
            onPress={() => nav.navigate('DebrisType', { typeId: type.id })}
          />
        ))}
      </Ruled>
    </Screen>
  );
}
