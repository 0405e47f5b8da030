/** A page's notifications have no buttons. */
export function onAlarmButton(): void {}
