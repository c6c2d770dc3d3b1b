export type GreetingErrorReason = 'alreadyCongratulated';
