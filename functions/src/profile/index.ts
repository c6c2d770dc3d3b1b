import { deleteAccount } from './deleteAccount';
import { setPhoto } from './setPhoto';

export const profileCallables = { setPhoto, deleteAccount };
