export interface CountFeedbackServices {}
