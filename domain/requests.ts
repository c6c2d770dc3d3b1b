export type RequestErrorReason = 'rejectionCommentRequired';
