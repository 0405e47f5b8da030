export { MattressTimeNote } from './MattressTimeNote';
