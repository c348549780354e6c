import {
  countAccessories,
  getAccessory,
  identifyAccessory,
  listAccessories,
} from './accessory-queries';
import { correctQuantity } from './correct-quantity';
import { createAccessory } from './create-accessory';
import { deleteAccessory } from './delete-accessory';
import { deleteMovement } from './delete-movement';
import { moveAccessory } from './move-accessory';
import { getMovement, listMovements } from './movement-queries';
import { updateAccessory } from './update-accessory';
import { updateMovement } from './update-movement';

export const accessoryQueries = {
  'accessories.count': countAccessories,
  'accessories.get': getAccessory,
  'accessories.identify': identifyAccessory,
  'accessories.list': listAccessories,
  'accessoryMovements.get': getMovement,
  'accessoryMovements.list': listMovements,
};

export const accessoryMutations = {
  'accessories.correctQuantity': correctQuantity,
  'accessories.create': createAccessory,
  'accessories.delete': deleteAccessory,
  'accessories.move': moveAccessory,
  'accessories.update': updateAccessory,
  'accessoryMovements.delete': deleteMovement,
  'accessoryMovements.update': updateMovement,
};
