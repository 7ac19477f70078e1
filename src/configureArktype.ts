import { configure } from 'arktype/config';

// By default arktype generates 1.6 MB of validator source, which Hermes would compile at every
// launch. Each entry point imports this module first, because arktype reads the setting on load.
configure({ jitless: true });
