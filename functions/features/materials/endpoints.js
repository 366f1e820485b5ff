import { defineCallable, defineTrigger } from '../../runtime/defineEndpoint.js';
import * as materials from './materials.js';

export const deleteMaterial = defineCallable(materials.deleteMaterial);
export const deleteReplacedMaterialFile = defineTrigger('materials/{materialId}', materials.deleteReplacedMaterialFile);
