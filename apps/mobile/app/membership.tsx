export { MembershipScreen as default } from '@/features/auth/ui/MembershipScreen';
