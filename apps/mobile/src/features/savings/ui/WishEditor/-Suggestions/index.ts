export { WishSuggestions } from './WishSuggestions';
