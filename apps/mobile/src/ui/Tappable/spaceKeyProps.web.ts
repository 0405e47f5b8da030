import type { KeyboardEvent } from 'react';
import type { Role } from 'react-native';

function clickOnSpace(event: KeyboardEvent<HTMLElement>): void {
  if (event.key !== ' ') return;
  event.preventDefault();
  event.currentTarget.click();
}

/** Space is the key for switches, checkboxes and tabs, but react-native-web heeds it on buttons only. */
export function spaceKeyProps(role: Role = 'button'): object | undefined {
  return role === 'button' ? undefined : { onKeyDown: clickOnSpace };
}
