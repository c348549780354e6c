export type { ModelChoice } from './model-choice';
