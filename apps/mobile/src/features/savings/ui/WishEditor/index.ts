export { WishEditor } from './WishEditor';
