import type { AppStateStatus } from 'react-native';
import { ListenerSet } from '../ListenerSet';
import { createAppLifecycle } from './createAppLifecycle';

test.each<[AppStateStatus[], string[]]>([
  [['inactive'], ['background']],
  [
    ['background', 'active'],
    ['background', 'foreground'],
  ],
  [
    ['inactive', 'background', 'inactive', 'active'],
    ['background', 'foreground'],
  ],
])('the states %j produce the events %j', (states, expected) => {
  const changes = new ListenerSet<AppStateStatus>();
  const lifecycle = createAppLifecycle({
    addEventListener: (_type, listener) => changes.addListener(listener),
  });
  const events: string[] = [];
  lifecycle.addForegroundListener(() => events.push('foreground'));
  lifecycle.addBackgroundListener(() => events.push('background'));

  states.forEach(state => changes.emitEvent(state));

  expect(events).toEqual(expected);
});
