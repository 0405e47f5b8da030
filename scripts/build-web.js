import { buildWeb } from './lib/buildWeb.js';

buildWeb();
