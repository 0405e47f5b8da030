export { SkyScenery } from './SkyScenery';
