import { configure } from 'arktype/config';

// The content security policy forbids `eval`, which arktype would otherwise try when it creates the first schema.
configure({ jitless: true });
