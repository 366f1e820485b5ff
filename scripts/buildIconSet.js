import { writeIconSet } from './iconSet.js';

await writeIconSet();
