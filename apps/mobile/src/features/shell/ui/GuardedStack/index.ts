export { GuardedStack } from './GuardedStack';
