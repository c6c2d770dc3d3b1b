import type { requests as english } from '../en/requests';
import type { RussianTranslation } from '../types';

export const requests: RussianTranslation<typeof english> = {
  errors: { rejectionCommentRequired: 'Объясните, почему заявка отклонена' },
};
