export const requests = {
  errors: { rejectionCommentRequired: 'Explain why the request is rejected' },
};
