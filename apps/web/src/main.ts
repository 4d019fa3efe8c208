import './no-eval';
import './page.css';
import { registerRootComponent } from 'expo';
import { createTabRoot } from './tabs/tab-root';

registerRootComponent(createTabRoot('debris-operations-field'));
