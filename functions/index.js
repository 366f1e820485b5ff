// The import order matters: an endpoint reads the global options when it is defined.
import './configureProduction.js';

export * from './endpoints.js';
