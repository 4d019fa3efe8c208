import type { Role } from '@debris/core/permissions';
import { registerRootComponent } from 'expo';
import { useState } from 'react';
import { useStore } from 'zustand';
import { fetchJson, type Demo } from '../profile';
import { createDesk, type Desk } from './desk-store';
import { Station } from './station';
import { TagTray } from './tag-tray';

const FIELD: Role[] = ['certifier', 'loadMonitor', 'disposalMonitor'];
const WITH_ADMIN: Role[] = ['loadMonitor', 'disposalMonitor', 'admin'];

const STEPS = [
  ['Load', 'Press Hold tag under the loading monitor’s phone.'],
  ['Ticket', 'Pick a debris type, Save, Print and write tag, then Next truck.'],
  ['Dump', 'Hold tag under the disposal monitor’s. Pick how full, Save, Print.'],
  ['Go further', 'Haul with no signal, or certify a truck onto a spare tag.'],
];

function DeskPage({ demo, desk }: { demo: Demo; desk: Desk }) {
  const [showsAdmin, setShowsAdmin] = useState(false);
  const adminStarted = useStore(desk.store, ({ phones }) => 'admin' in phones);
  const inSight = showsAdmin ? WITH_ADMIN : FIELD;
  const started: Role[] = showsAdmin || adminStarted ? [...FIELD, 'admin'] : FIELD;
  return (
    <main className="desk">
      <header>
        <h1>Debris Operations Field</h1>
        <p>The real app and server, with simulated hardware. A reload signs each phone in.</p>
        <button onClick={() => setShowsAdmin(!showsAdmin)}>
          {showsAdmin ? 'Certifier’s phone' : 'Admin’s phone'}
        </button>
        <button popoverTarget="office">Office browser</button>
        <div id="office" popover="auto">
          <p>
            The browser build, as the server serves it. The first visit builds it, which takes about
            a minute.
          </p>
          <dl>
            <dt className="caps">E-mail</dt>
            {demo.officeEmails.map((email) => (
              <dd key={email}>{email}</dd>
            ))}
            <dt className="caps">Password</dt>
            <dd>{demo.password}</dd>
          </dl>
          <a className="action" href="/dev/office" target="_blank">
            Open the browser build
          </a>
        </div>
      </header>
      <ol className="steps" aria-label="A first trip">
        {STEPS.map(([name, how]) => (
          <li key={name}>
            <p>
              <strong>{name}.</strong> {how}
            </p>
          </li>
        ))}
      </ol>
      <div className="stations">
        {started.map((role) => (
          <Station key={role} desk={desk} role={role} inSight={inSight} />
        ))}
      </div>
      <TagTray desk={desk} />
    </main>
  );
}

export async function startDesk(): Promise<void> {
  const demo = await fetchJson<Demo>('/dev/demo');
  const desk = createDesk(demo);
  registerRootComponent(() => <DeskPage demo={demo} desk={desk} />);
}
