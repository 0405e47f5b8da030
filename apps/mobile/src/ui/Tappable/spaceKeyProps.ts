import type { Role } from 'react-native';

/** A phone handles a hardware keyboard by itself. */
export const spaceKeyProps: (role?: Role) => object | undefined = () => undefined;
