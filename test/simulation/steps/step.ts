import type { RunContext } from '../run-context';
import type { SimulatedPhone } from '../simulated-phone';

/** Returns false if the step was not possible in the current state. */
type Step = (run: RunContext, phone: SimulatedPhone) => Promise<false | void>;

export type WeightedSteps = [step: Step, weight: number][];

/** Runs one of `steps`, and records it under its function name. */
export async function runRandomStep(run: RunContext, phone: SimulatedPhone, steps: WeightedSteps) {
  const runStep = run.random.pickWeighted(steps);
  if ((await runStep(run, phone)) !== false) {
    run.events.push(runStep.name);
  }
}
