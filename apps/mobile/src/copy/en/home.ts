export const home = {
  title: 'Home',
  online: 'Mattress online',
  offline: 'Mattress offline',
  unknown: 'Mattress status unknown',
  seen: '{{status}} · seen {{when}}',
  control: 'Control',
  report: 'Report',
  schedules: 'Schedules',
} as const;
