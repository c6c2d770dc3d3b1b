export const questions = {
  errors: { questionAlreadyAnswered: 'This question already has an answer.' },
};
