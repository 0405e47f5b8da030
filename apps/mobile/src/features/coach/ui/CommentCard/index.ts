export { CommentCard } from './CommentCard';
