export { UnlinkButton } from './UnlinkButton';
