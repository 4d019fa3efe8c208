import { ROLE_LABELS } from '@debris/core/permissions';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useEffect } from 'react';
import { useClient } from '../app/client-context';
import { useSync } from '../app/sync-status';
import { unsentText } from '../app/sync-words';
import { useNow } from '../app/use-now';
import { useSession } from '../app/use-session';
import { Badge, type BadgeProps } from '../kit/badge';
import { Button } from '../kit/button';
import { Ruled } from '../kit/layout';
import { ListRow } from '../kit/list-row';
import { Notice } from '../kit/notice';
import { Screen } from '../kit/screen';
import { Empty } from '../kit/states';
import { Text } from '../kit/text';
import { Menu } from '../navigation/menu';
import { useNav } from '../navigation/route';
import { SignOutButton } from '../sign-in/sign-out-button';

const ACTIVE: BadgeProps = { label: 'Active', tone: 'green' };
const CLOSED: BadgeProps = { label: 'Closed', tone: 'neutral', icon: Lock };

export function ProjectsScreen() {
  const { session } = useClient();
  const { user, memberships, current } = useSession();
  const nav = useNav();
  const unsent = unsentText(useSync(), useNow());
  const creates = user?.isServerAdmin;
  const none = memberships.length === 0;

  // Offline, the list from the last sign-in or sync stands.
  useEffect(() => void session.refresh().catch(() => {}), [session]);

  const action = creates ? (
    <Button
      kind={none ? 'main' : 'outline'}
      label="Create project"
      icon={Plus}
      onPress={() => nav.navigate('CreateProject')}
    />
  ) : (
    none && (
      <Button kind="main" label="Check again" icon={RefreshCw} onPress={() => session.refresh()} />
    )
  );

  return (
    <Screen action={action}>
      {unsent && !current && <Notice message={unsent} />}
      {none && creates && (
        <Empty
          drawing="map"
          title="No projects yet"
          message="A project holds one event’s boundary, sites, people and tickets."
        />
      )}
      {none && !creates && (
        <Empty
          drawing="map"
          title="Awaiting project assignment"
          message={`No projects yet. Ask your project admin to add ${user?.email}, and the project will appear here.`}
        />
      )}
      {!none && (
        <Ruled>
          {memberships.map(({ role, project }) => (
            <ListRow
              key={project.id}
              large
              title={project.name}
              aside={<Badge {...(project.status === 'active' ? ACTIVE : CLOSED)} />}
              detail={`${project.eventName} · ${project.shortCode}`}
              selected={project.id === current?.project.id}
              onPress={() =>
                project.id === current?.project.id
                  ? nav.popTo('Home')
                  : session.selectProject(project.id)
              }
            >
              <Text kind="strong">{ROLE_LABELS[role]}</Text>
            </ListRow>
          ))}
        </Ruled>
      )}
      <Menu of="projects" />
      {!current && <SignOutButton />}
    </Screen>
  );
}
