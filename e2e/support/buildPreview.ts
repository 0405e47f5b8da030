export { buildWeb as default } from '../../scripts/lib/buildWeb.js';
