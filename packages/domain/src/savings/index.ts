export * from './earnings';
export * from './goal';
export * from './milestones';
export * from './monthProgress';
export * from './months';
export * from './opportunities';
export * from './streak';
export * from './tally';
