import { accessoryGenerators } from './accessories';
import { cashGenerators } from './cash';
import { countGenerators } from './counts';
import { customerGenerators } from './customers';
import { deviceGenerators } from './devices';
import { documentGenerators } from './documents';
import type { Generators } from './generator-context';
import { saleGenerators } from './sales';

export const GENERATORS: Generators = {
  ...accessoryGenerators,
  ...cashGenerators,
  ...countGenerators,
  ...customerGenerators,
  ...deviceGenerators,
  ...documentGenerators,
  ...saleGenerators,

  async 'rejectedMutations.dismiss'({ pickRow }) {
    const rejection = await pickRow('rejectedMutation', 'ownerDismissedAt is null');
    return rejection && { rejectedMutationId: rejection.id };
  },
};
