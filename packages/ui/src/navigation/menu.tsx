import { CommonActions } from '@react-navigation/native';
import { Ruled } from '../kit/layout';
import { ListRow } from '../kit/list-row';
import { useNav, type MenuName, type RouteName } from './route';
import { useMenu } from './use-routes';

interface Props {
  of: MenuName;
  /** Live text in place of an entry's fixed hint. */
  details?: Partial<Record<RouteName, string | null>>;
}

export function Menu({ of, details }: Props) {
  const nav = useNav();
  const entries = useMenu(of);
  if (entries.length === 0) return null;
  return (
    <Ruled>
      {entries.map(({ name, title, icon, hint }) => (
        <ListRow
          key={name}
          icon={icon}
          title={title}
          detail={details?.[name] ?? hint}
          onPress={() => nav.dispatch(CommonActions.navigate(name))}
        />
      ))}
    </Ruled>
  );
}
