export { OpportunityList } from './OpportunityList';
